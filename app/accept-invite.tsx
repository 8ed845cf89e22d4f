import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InviteScreen } from '@/components/auth/InviteScreen';

export default function AcceptInviteRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  // A second link changes the parameter of the open screen, which must then start again.
  return <InviteScreen key={code} linkCode={code} />;
}
