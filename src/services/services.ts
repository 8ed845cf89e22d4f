import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '@/utils/useRequiredContext';
import type { MapViewProps } from './mapView';

export type HttpFetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'headers' | 'text'>>;

export type TokenStorage = {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

/** A cancelled share also resolves, so callers report no success. */
export type FileSharing = {
  shareCsv: (baseName: string, content: string) => Promise<void>;
  /** Renders `html` on A4 pages. */
  sharePdf: (baseName: string, html: string) => Promise<void>;
  /** Deletes the app's copy of every file that it has shared. */
  deleteSharedFiles: () => Promise<void>;
};

/** `blocked` can only be changed in the system settings. */
export type NotificationPermission = 'granted' | 'undetermined' | 'blocked';

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Null when the build or the phone cannot provide one, whatever the permission. */
  getDeviceToken: () => Promise<string | null>;
  /** Stops pushes until the next `getDeviceToken`. On Android it rejects without a network. */
  unregisterDevice: () => Promise<void>;
  dismissDelivered: () => Promise<void>;
};

export type DatePickerProps = {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`, without a time zone. */
  value: string;
  /** `YYYY-MM-DD`. */
  maximumDate?: string;
  onSelect: (value: string) => void;
  /** Called after a selection too. */
  onClose: () => void;
};

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = {
  apiBaseUrl: string;
  fetch: HttpFetch;
  /** Reports whether the phone has a network, at once and on each change. Returns the unsubscribe function. */
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => () => void;
  tokenStorage: TokenStorage;
  fileSharing: FileSharing;
  notifications: Notifications;
  /** Open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Null in a build without a key for the map provider. */
  MapView: ComponentType<MapViewProps> | null;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
