import type { ReactNode } from 'react';
import { ThemedStack } from '@/components/navigation/ThemedStack';

export const unstable_settings = { anchor: 'index' };

export default function NoCompanyLayout(): ReactNode {
  return <ThemedStack />;
}
