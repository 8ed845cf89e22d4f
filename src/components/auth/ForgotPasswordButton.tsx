import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';

type ForgotPasswordButtonProps = { email: string };

export function ForgotPasswordButton({ email }: ForgotPasswordButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mt-3">
      <Button
        label={t('auth.forgotPassword')}
        variant="plain"
        onPress={() => router.push({ pathname: '/forgot-password', params: { email } })}
      />
    </View>
  );
}
