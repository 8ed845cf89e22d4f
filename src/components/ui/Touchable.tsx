import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewProps } from 'react-native';
import { useConnectivityStore } from '@/store/connectivityStore';
import { showErrorToast } from '@/utils/toasts';

export type PressProps = {
  onPress: () => void;
  isDisabled?: boolean;
  /** Marks an edit control: offline it is disabled, and a tap explains why. */
  requiresConnection?: boolean;
};

/** The base of every control: role, pressed and disabled appearance, and the offline block. */
export function Touchable({
  onPress,
  isDisabled,
  requiresConnection = false,
  role = 'button',
  className,
  ...viewProps
}: PressProps & ViewProps): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useConnectivityStore((state) => state.isOffline && requiresConnection);

  if (isBlocked) {
    const reason = t('common.offline.editBlocked');
    // The key remounts the Pressable: NativeWind cannot add an `active:` style to a mounted one.
    return (
      <Pressable key="blocked" accessible={false} onPress={() => showErrorToast(reason)}>
        <View
          {...viewProps}
          accessible
          role={role}
          aria-disabled
          accessibilityHint={reason}
          className={clsx(className, 'pointer-events-none opacity-40')}
        />
      </Pressable>
    );
  }
  return (
    <Pressable
      {...viewProps}
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(className, 'active:opacity-60', isDisabled && 'opacity-40')}
    />
  );
}
