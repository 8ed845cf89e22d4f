// Importing this module gives each test a new stand-in API, new services and empty phone storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { toast } from 'sonner-native';
import { ServicesContext } from '@/services/services';
import { useConnectivityStore } from '@/store/connectivityStore';
import { resetReportStore } from '@/store/reportStore';
import { useSessionStore } from '@/store/sessionStore';
import { useSettingsStore } from '@/store/settingsStore';
import { FIXTURE_TIME } from '../../dev/api/fixtures/time';
import { createStandInApi } from '../../dev/api/standInApi';
import { createFakeServices } from './fakeServices';

configure({ asyncUtilTimeout: 10_000 });

export let api;
export let services;

beforeEach(async () => {
  // The clock starts at FIXTURE_TIME. Real I/O to the stand-in needs the real immediate queue.
  jest.useFakeTimers({
    now: Date.parse(FIXTURE_TIME),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  // Responses arrive over a real socket, at moments that no `act` call can cover.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  api = createStandInApi();
  services = createFakeServices(api.app);
  useSettingsStore.setState(useSettingsStore.getInitialState());
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  toast.dismiss();
  jest.clearAllTimers();
});

/** Starts the whole app at `path`, as after a cold start. By default an owner is signed in. */
export function renderApp(path = '/') {
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  resetReportStore();
  return render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('./app')} location={path} />
    </ServicesContext>,
  );
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
