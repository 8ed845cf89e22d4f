import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { listNoteEntries } from '@/utils/bunkering/deliveryNote';

type DeliveryNoteSectionProps = { session: Schema<'BunkerSession'> };

export function DeliveryNoteSection({ session }: DeliveryNoteSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { canOperate } = usePermissions();

  return (
    <Section title={t('bunkering.note.title')}>
      <RowGroup>
        {listNoteEntries(session, formatter, t).map(
          ({ label, value }) =>
            value !== null && <ValueRow key={label} label={label} value={value} />,
        )}
        {canOperate && (
          <Button
            label={t('bunkering.note.edit')}
            variant="plain"
            icon={Pencil}
            requiresConnection
            onPress={() => router.push(`/bunker-sessions/${session.id}/note`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
