import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BunkerForm } from '@/hooks/bunkering/useBunkerForm';
import { playSelectionHaptic } from '@/utils/haptics';
import { showErrorToast } from '@/utils/toasts';

type TanksFieldProps = {
  form: BunkerForm;
  tanks: Schema<'TankGauge'>[];
  /** Shown below the name of a tank that has reported a level. */
  renderDetails?: (tank: Schema<'TankGauge'>) => ReactNode;
};

export function TanksField({ form, tanks, renderDetails }: TanksFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({
    control: form.control,
    name: 'tank_ids',
  });
  const selectedIds = field.value;
  const errorMessage = fieldState.error?.message;

  // A list cannot take the focus, so each failed submission would leave its error out of view.
  useEffect(() => {
    if (errorMessage) showErrorToast(errorMessage);
  }, [errorMessage, formState.submitCount]);

  function toggleTank(tankId: string): void {
    playSelectionHaptic();
    const otherIds = selectedIds.filter((id) => id !== tankId);
    field.onChange(selectedIds.includes(tankId) ? otherIds : [...otherIds, tankId]);
  }

  return (
    <FieldFrame label={t('bunkering.tanks')} error={errorMessage}>
      <RowGroup>
        {tanks.map((tank) => {
          const isSelected = selectedIds.includes(tank.id);
          const hasLevel = tank.level_m3 !== null;
          return (
            <Touchable
              key={tank.id}
              role="checkbox"
              aria-checked={isSelected}
              isDisabled={!hasLevel}
              onPress={() => toggleTank(tank.id)}
              className="min-h-[52px] flex-row items-center gap-3 py-2.5"
            >
              <Icon
                icon={isSelected ? SquareCheck : Square}
                color={isSelected ? 'accent' : 'muted'}
                size={24}
              />
              <View className="flex-1">
                <Text variant="label" color={isSelected ? 'accent' : 'foreground'}>
                  {tank.name}
                </Text>
                {hasLevel ? (
                  renderDetails?.(tank)
                ) : (
                  <Text variant="caption" color="muted">
                    {t('bunkering.form.noLevel')}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </RowGroup>
    </FieldFrame>
  );
}
