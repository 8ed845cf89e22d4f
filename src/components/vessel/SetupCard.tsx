import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Cog from 'lucide-react-native/icons/cog';
import Cylinder from 'lucide-react-native/icons/cylinder';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Router from 'lucide-react-native/icons/router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { usePermissions } from '@/hooks/account/usePermissions';

type SetupCardProps = { vessel: Schema<'Dashboard'> };

/** The steps to a vessel's first reading. */
export function SetupCard({ vessel }: SetupCardProps): ReactNode {
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  const steps = [
    { name: 'tank', screen: 'tank', icon: Cylinder, isDone: vessel.tanks.length > 0 },
    { name: 'engine', screen: 'engine', icon: Cog, isDone: vessel.engines.length > 0 },
    { name: 'device', screen: 'device', icon: Router, isDone: vessel.has_active_device },
    { name: 'reading', screen: 'equipment', icon: RadioTower, isDone: false },
  ] as const;

  return (
    <Section
      title={t('vessel.setup.title')}
      footnote={canManage ? undefined : t('vessel.setup.ownerOnly')}
    >
      <RowGroup>
        {steps.map(({ name, screen, icon, isDone }) => (
          <Row
            key={name}
            icon={isDone ? Check : icon}
            tone={isDone ? 'success' : 'accent'}
            title={t(`vessel.setup.${name}.title`)}
            subtitle={t(isDone ? 'vessel.setup.done' : `vessel.setup.${name}.hint`)}
            requiresConnection
            onPress={
              canManage
                ? () => router.push(`/vessels/${vessel.id}/${isDone ? 'equipment' : screen}`)
                : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
