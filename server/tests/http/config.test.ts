import { expect, it } from 'vitest';
import { parseConfig } from '../../src/config.js';

const DATABASE_URL = 'postgres://localhost/daytank';

it('names a missing DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL/);
});

it('names an invalid PORT', () => {
  expect(() => parseConfig({ DATABASE_URL, PORT: 'http' })).toThrow(/PORT/);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const config = parseConfig({ DATABASE_URL, PUBLIC_URL: 'https://api.company.example/' });

  expect(config.PUBLIC_URL).toBe('https://api.company.example');
});
