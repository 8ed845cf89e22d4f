import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ROLES } from '@/utils/team';

type RoleOptionsProps = {
  variant: 'card' | 'plain';
  selectedRole: Schema<'Role'>;
  onSelect: (role: Schema<'Role'>) => void;
};

export function RoleOptions({ variant, selectedRole, onSelect }: RoleOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('team.role')}>
      <RowGroup variant={variant}>
        {ROLES.map((role) => (
          <OptionRow
            key={role}
            label={t(`team.roles.${role}.name`)}
            description={t(`team.roles.${role}.description`)}
            isSelected={role === selectedRole}
            onPress={() => onSelect(role)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
