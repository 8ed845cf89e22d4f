import type { NotificationPermission, Services } from '@/services/services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSharing } from './browserFileSharing';
import { CoastlineMapView } from './CoastlineMapView';

const TOKEN_KEY = 'daytank.session-token';
const PERMISSION_KEY = 'daytank.notification-permission';

function getPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'undetermined';
}

function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  const notifyListener = (): void => listener(navigator.onLine);
  addEventListener('online', notifyListener, { signal: controller.signal });
  addEventListener('offline', notifyListener, { signal: controller.signal });
  notifyListener();
  return () => controller.abort();
}

export const browserServices: Services = {
  apiBaseUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  fetch: (url, init) => fetch(url, init),
  subscribeToNetwork,
  tokenStorage: {
    loadToken: async () => localStorage.getItem(TOKEN_KEY),
    saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  fileSharing: browserFileSharing,
  notifications: {
    getPermission: async () => getPermission(),
    async requestPermission() {
      if (getPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
      return getPermission();
    },
    getDeviceToken: async () => 'browser-preview',
    unregisterDevice: async () => {},
    dismissDelivered: async () => {},
  },
  DatePicker: BrowserDatePicker,
  MapView: CoastlineMapView,
};
