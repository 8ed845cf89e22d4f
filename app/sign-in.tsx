import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandHeader } from '@/components/auth/BrandHeader';
import { SignInForm } from '@/components/auth/SignInForm';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { Button } from '@/components/ui/Button';

export default function SignInRoute(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 px-2" style={{ paddingTop: insets.top }}>
      <FormScrollView>
        <BrandHeader />
        <SignInForm />
        <View className="grow justify-end gap-1">
          <Button
            label={t('auth.createCompany')}
            variant="secondary"
            onPress={() => router.push('/sign-up')}
          />
          <Button
            label={t('auth.haveInvite')}
            variant="plain"
            onPress={() => router.push('/accept-invite')}
          />
        </View>
      </FormScrollView>
    </View>
  );
}
