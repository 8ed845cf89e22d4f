import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { playRefusalHaptic } from '@/utils/haptics';

type OverflowBannerProps = { message: string };

/** Vibrates when it appears, because an operator on deck is not always looking at the screen. */
export function OverflowBanner({ message }: OverflowBannerProps): ReactNode {
  useEffect(() => {
    playRefusalHaptic();
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <Banner tone="danger" icon={TriangleAlert} message={message} />;
}
