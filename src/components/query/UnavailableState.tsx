import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';

type UnavailableStateProps = { title: string; message: string };

/** For something deleted, forbidden or unknown, where a retry cannot help. */
export function UnavailableState({ title, message }: UnavailableStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState icon={SearchX} tone="muted" title={title} message={message}>
        <Button label={t('common.backToFleet')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollContent>
  );
}
