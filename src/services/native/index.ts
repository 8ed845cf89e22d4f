import { fetch } from 'expo/fetch';
import type { Services } from '../services';
import { fileSharing } from './fileSharing';
import { getGoogleMapView } from './GoogleMapView';
import { NativeDatePicker } from './NativeDatePicker';
import { subscribeToNetwork } from './network';
import { enableForegroundNotifications, notifications } from './notifications';
import { tokenStorage } from './tokenStorage';

export function createNativeServices(): Services {
  const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was unset when the app was bundled');

  enableForegroundNotifications();

  return {
    apiBaseUrl: apiBaseUrl.replace(/\/$/, ''),
    fetch,
    subscribeToNetwork,
    tokenStorage,
    fileSharing,
    notifications,
    DatePicker: NativeDatePicker,
    MapView: getGoogleMapView(),
  };
}
