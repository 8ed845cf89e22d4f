import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

type AddNoteButtonProps = { vesselId: string };

export function AddNoteButton({ vesselId }: AddNoteButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('maintenance.notes.add')}
      icon={Plus}
      requiresConnection
      onPress={() => router.push(`/vessels/${vesselId}/note`)}
    />
  );
}
