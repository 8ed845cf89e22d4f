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
    {
      name: 'tank',
      icon: Cylinder,
      path: 'tank',
      isDone: vessel.tanks.length > 0,
      doneText: t('vessel.setup.tank.added', { count: vessel.tanks.length }),
    },
    {
      name: 'engine',
      icon: Cog,
      path: 'engine',
      isDone: vessel.engines.length > 0,
      doneText: t('vessel.setup.engine.added', { count: vessel.engines.length }),
    },
    {
      name: 'device',
      icon: Router,
      path: vessel.has_active_device ? 'equipment' : 'device',
      isDone: vessel.has_active_device,
      doneText: t('vessel.setup.done'),
    },
    {
      name: 'reading',
      icon: RadioTower,
      path: vessel.has_active_device ? 'equipment?sheet=device' : 'device',
      isDone: false,
      doneText: t('vessel.setup.done'),
    },
  ] as const;

  return (
    <Section
      title={t('vessel.setup.title')}
      footnote={canManage ? undefined : t('vessel.setup.ownerOnly')}
    >
      <RowGroup>
        {steps.map(({ name, icon, path, isDone, doneText }) => (
          <Row
            key={name}
            icon={isDone ? Check : icon}
            tone={isDone ? 'success' : 'accent'}
            title={t(`vessel.setup.${name}.title`)}
            subtitle={isDone ? doneText : t(`vessel.setup.${name}.hint`)}
            requiresConnection
            onPress={canManage ? () => router.push(`/vessels/${vessel.id}/${path}`) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
