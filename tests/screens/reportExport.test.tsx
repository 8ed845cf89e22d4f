import { screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { pressControl, waitForRequest } from '../support/actions';
import { api, renderApp, services } from '../support/renderApp';

const CSV = '\uFEFFfuel_l\r\n200\r\n';
const CSV_BYTE_COUNT = 16;

async function exportReport(receivedBody = CSV) {
  api.handlers.exportVesselReport = (_request, response) =>
    response.type('csv').set('X-Uncompressed-Length', CSV_BYTE_COUNT).send(receivedBody);
  renderApp('/reports');
  await pressControl('Export CSV');
}

it("shares the server's CSV", async () => {
  renderApp('/reports');

  await pressControl('Export CSV');

  await waitFor(() => expect(services.fileSharing.shareCsv).toHaveBeenCalled());
  expect(services.fileSharing.shareCsv.mock.lastCall[1]).toContain('Sea Tern,52310,984,53.161');
});

it.each([
  ['with', CSV],
  ['without', CSV.slice(1)],
])('shares one byte order mark when the text arrives %s it', async (_presence, receivedBody) => {
  await exportReport(receivedBody);

  await waitFor(() =>
    expect(services.fileSharing.shareCsv).toHaveBeenCalledWith('Sea Tern Weekly 2025-02-24', CSV),
  );
});

it('does not share a file that was truncated at a row boundary', async () => {
  await exportReport('\uFEFFfuel_l\r\n');

  await screen.findByText(/Nothing was exported. Can’t reach the server/);
  expect(services.fileSharing.shareCsv).not.toHaveBeenCalled();
});

it('reports a file that the phone could not write', async () => {
  services.fileSharing.shareCsv.mockRejectedValue(new Error('No space left on device'));

  await exportReport();

  expect(await screen.findByText(/Nothing was exported/)).toBeOnTheScreen();
});

it.each([
  ['semicolon', { languageTag: 'de-DE', decimalSeparator: ',' }],
  ['comma', { languageTag: 'en-US', decimalSeparator: '.' }],
])('requests the %s delimiter for the phone locale %j', async (delimiter, phoneLocale) => {
  await useLocales.withImplementation(() => [phoneLocale], exportReport);

  expect((await waitForRequest('exportVesselReport')).query.delimiter).toBe(delimiter);
});
