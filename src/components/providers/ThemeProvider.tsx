import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSettingsStore } from '@/store/settingsStore';
import { ThemeContext } from '@/theme/ThemeContext';
import { THEME_COLORS } from '@/theme/tokens';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeSetting = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const colors = THEME_COLORS[colorScheme];
  const cssVariables = useMemo(() => vars(colors), [colors]);

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <ThemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={cssVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
