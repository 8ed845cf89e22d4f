import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createCachePersister } from '@/api/cachePersister';
import { ThemeProvider } from '@/components/providers/ThemeProvider';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces the root layout and its providers after a render error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  async function restartApp(): Promise<void> {
    // Cached data that caused the error would cause it again.
    await createCachePersister().removeClient();
    await retry();
  }

  return (
    <ThemeProvider>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.restart')} onPress={restartApp} />
      </EmptyState>
    </ThemeProvider>
  );
}
