import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';

type StartSessionButtonProps = { vessel: Schema<'Dashboard'> };

export function StartSessionButton({ vessel }: StartSessionButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('bunkering.start')}
      variant={vessel.active_bunker_sessions.length > 0 ? 'secondary' : 'primary'}
      icon={Plus}
      requiresConnection
      onPress={() => router.push(`/vessels/${vessel.id}/start-bunkering`)}
    />
  );
}
