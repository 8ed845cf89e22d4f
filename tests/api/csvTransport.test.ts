import { createApiClient } from '@/api/client';

// 3 bytes of byte order mark, 6 of header and 6 of row, in which "ö" takes 2.
const CSV = '\uFEFFname\r\nSjö\r\n';
const LENGTH_HEADER = { 'X-Uncompressed-Length': '15' };

function requestCsv(text, headers = LENGTH_HEADER) {
  const fetch = async () => ({
    status: 200,
    headers: new Headers({ 'Content-Type': 'text/csv; charset=utf-8', ...headers }),
    text: async () => text,
  });
  return createApiClient({ apiBaseUrl: 'https://api.company.example', fetch }).GET(
    '/fleet/report.csv',
    { headers: { Accept: 'text/csv' }, parseAs: 'text' },
  );
}

it.each([
  ['keeps', CSV],
  ['strips', CSV.slice(1)],
])('accepts a complete CSV on a platform that %s the byte order mark', async (_behaviour, text) => {
  expect((await requestCsv(text)).data).toContain('name\r\nSjö\r\n');
});

it.each([
  ['before its first byte', ''],
  ['at a row boundary', '\uFEFFname\r\n'],
  ['inside a character', '\uFEFFname\r\nSj\uFFFD'],
  ['before its last byte', '\uFEFFname\r\nSjö\r'],
])('rejects a CSV that is truncated %s', async (_position, text) => {
  await expect(requestCsv(text)).rejects.toMatchObject({ code: 'unreachable' });
});

it('rejects a CSV that does not state its length', async () => {
  await expect(requestCsv(CSV, {})).rejects.toMatchObject({ code: 'unreachable' });
});
