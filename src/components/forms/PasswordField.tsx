import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from './TextField';

type PasswordFieldProps<Fields extends FieldValues, Output> = TextFieldProps<Fields, Output> & {
  autoComplete: 'current-password' | 'new-password';
};

export function PasswordField<Fields extends FieldValues, Output>(
  props: PasswordFieldProps<Fields, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <View className="-mr-3">
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        variant="muted"
        label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
        onPress={() => setIsVisible(!isVisible)}
      />
    </View>
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={visibilityButton}
      {...props}
    />
  );
}
