import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { ServicesContext, type Services } from '@/services/services';

/** An entry point passes its implementation of `services` and registers the result. */
export function createRootComponent(services: Services): ComponentType {
  return function Root(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('../app')} />
      </ServicesContext>
    );
  };
}
