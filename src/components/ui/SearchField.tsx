import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-card pl-3">
      <Icon icon={Search} size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
