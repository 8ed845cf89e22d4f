import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EndSessionForm } from '@/components/bunkering/forms/EndSessionForm';
import { SessionFinishedState } from '@/components/bunkering/forms/SessionFinishedState';
import { SessionFormScreen } from '@/components/bunkering/forms/SessionFormScreen';

export default function EndSessionRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionFormScreen title={t('bunkering.end.title')}>
      {(session) =>
        session.status === 'active' ? (
          <EndSessionForm session={session} />
        ) : (
          <SessionFinishedState sessionId={session.id} />
        )
      }
    </SessionFormScreen>
  );
}
