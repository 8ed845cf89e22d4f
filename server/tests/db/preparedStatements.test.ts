import { describe, expect, it } from 'vitest';
import {
  prepareNamedParameterStatement,
  prepareStatement,
} from '../../src/db/preparedStatements.js';
import { db } from '../support/server.js';

describe('number array parameters', () => {
  const selectNumbers = prepareStatement('select_numbers', 'SELECT $1::float8[] AS numbers');

  it.each([
    { numbers: [] },
    { numbers: [null, 0.30000000000000004, -1.5e-7, 1e21, 5e-324] },
    { numbers: [1, Infinity, -Infinity] },
  ])('reach PostgreSQL unchanged: $numbers', async ({ numbers }) => {
    expect(await selectNumbers(db, [numbers])).toEqual([{ numbers }]);
  });
});

describe('named parameters', () => {
  const selectText = prepareNamedParameterStatement(
    'select_text',
    'SELECT $name::text || $nameSuffix::text || $name AS text',
  );

  it('bind by name, also when one is repeated', async () => {
    expect(await selectText(db, { nameSuffix: '-', name: 'a' })).toEqual([{ text: 'a-a' }]);
  });

  it('reject a missing value', () => {
    expect(() => selectText(db, { name: 'a' })).toThrow('needs parameter nameSuffix');
  });
});
