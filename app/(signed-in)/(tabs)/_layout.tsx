import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabButton } from '@/components/navigation/TabButton';
import { useOpenAlertCount } from '@/hooks/alerts/useOpenAlertCount';
import { usePushRegistration } from '@/hooks/alerts/usePushRegistration';
import { TabBarInsetContext } from '@/hooks/ui/useBottomInset';
import { useColors } from '@/theme/ThemeContext';
import { FLOATING_SHADOW, FLOATING_TAB_BAR } from '@/theme/tokens';

const MAIN_TABS = [
  { name: 'fleet', href: '/', icon: Ship },
  { name: 'map', href: '/map', icon: MapIcon },
  { name: 'alerts', href: '/alerts', icon: Bell },
  { name: 'reports', href: '/reports', icon: ChartColumn },
  { name: 'settings', href: '/settings', icon: Settings },
] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const openAlertCount = useOpenAlertCount();
  usePushRegistration();

  const { height, margin } = FLOATING_TAB_BAR;
  const bottom = Math.max(useSafeAreaInsets().bottom, margin);

  const barStyle: ViewStyle = {
    ...FLOATING_SHADOW,
    position: 'absolute',
    left: margin,
    right: margin,
    bottom,
    height,
    paddingHorizontal: 4,
    borderRadius: height / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  };

  return (
    <TabBarInsetContext value={bottom + height}>
      <Tabs>
        <TabSlot style={{ flex: 1, flexShrink: 1 }} />
        <TabList role="tablist" style={barStyle}>
          {MAIN_TABS.map(({ name, href, icon }) => (
            <TabTrigger key={name} name={name} href={href} asChild>
              <TabButton
                icon={icon}
                label={t(`common.tabs.${name}`)}
                alertCount={name === 'alerts' ? openAlertCount : 0}
              />
            </TabTrigger>
          ))}
        </TabList>
      </Tabs>
    </TabBarInsetContext>
  );
}
