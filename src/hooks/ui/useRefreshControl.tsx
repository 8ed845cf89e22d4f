import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/theme/ThemeContext';

export type RefreshHandler = () => Promise<unknown>;

/** Pull to refresh. The spinner follows only the user's pull, never a background poll. */
export function useRefreshControl(
  onRefresh?: RefreshHandler,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
