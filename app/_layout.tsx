import type { ReactNode } from 'react';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { RootProviders } from '@/components/providers/RootProviders';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout(): ReactNode {
  return (
    <RootProviders>
      <RootNavigator />
    </RootProviders>
  );
}
