import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryNoteForm } from '@/components/bunkering/forms/DeliveryNoteForm';
import { SessionFormScreen } from '@/components/bunkering/forms/SessionFormScreen';

export default function DeliveryNoteRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionFormScreen title={t('bunkering.note.title')}>
      {(session) => <DeliveryNoteForm session={session} />}
    </SessionFormScreen>
  );
}
