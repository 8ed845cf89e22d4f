import { router } from 'expo-router';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';

type SessionFinishedStateProps = { sessionId: string };

/** Replaces the end confirmation when a colleague ends or cancels the session first. */
export function SessionFinishedState({ sessionId }: SessionFinishedStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon={Fuel}
        title={t('bunkering.end.finished')}
        message={t('errors.session_not_active')}
      >
        <Button
          label={t('bunkering.end.openResult')}
          onPress={() => router.dismissTo(`/bunker-sessions/${sessionId}`)}
        />
      </EmptyState>
    </ScrollContent>
  );
}
