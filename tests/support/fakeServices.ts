import supertest from 'supertest';

/** Services whose `fetch` reaches `apiApp`. Set `isServerReachable` to false to cut the connection. */
export function createFakeServices(apiApp) {
  const services = {
    isServerReachable: true,
    storedToken: 'session-token',
    apiBaseUrl: 'https://api.company.example',
    async fetch(url, { method, headers, body }) {
      if (!services.isServerReachable) throw new Error('Network request failed');

      const path = url.replace(services.apiBaseUrl, '');
      const response = await supertest(apiApp)[method.toLowerCase()](path).set(headers).send(body);
      return {
        status: response.status,
        headers: new Headers(response.headers),
        text: async () => response.text,
      };
    },
    subscribeToNetwork: () => () => {},
    tokenStorage: {
      loadToken: async () => services.storedToken,
      saveToken: async (token) => void (services.storedToken = token),
      deleteToken: async () => void (services.storedToken = null),
    },
    fileSharing: {
      shareCsv: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    notifications: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getDeviceToken: jest.fn(async () => 'device-token'),
      unregisterDevice: jest.fn(async () => {}),
      dismissDelivered: jest.fn(async () => {}),
    },
    DatePicker: jest.fn(() => null),
    MapView: jest.fn(() => null),
  };
  return services;
}
