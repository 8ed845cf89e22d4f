import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { announceError } from '@/utils/toasts';

type OverflowBannerProps = { message: string };

/** Stays above the scrolling content and vibrates when it appears, so it is noticed on deck. */
export function OverflowBanner({ message }: OverflowBannerProps): ReactNode {
  useEffect(() => announceError(message), [message]);

  return (
    <View className="px-4">
      <Banner tone="danger" icon={TriangleAlert} message={message} />
    </View>
  );
}
