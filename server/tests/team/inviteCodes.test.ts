import { expect, it } from 'vitest';
import { inviteCodeSchema } from '../../src/team/inviteCodes.js';

it.each([
  ['lower case', '7k2m-q9xd-41bt-h0wz'],
  ['no separators', '7K2MQ9XD41BTH0WZ'],
  ['spaces and a line break', ' 7K2M Q9XD\u00a041BT\nH0WZ '],
  ['typographic dashes', '7K2M\u2013Q9XD\u201141BT\u2212H0WZ'],
  ['invisible characters', '\u200e7K2M-Q9XD-\u200b41BT-H0WZ'],
  ['full-width characters', '７Ｋ２Ｍ－Q9XD-41BT-H0WZ'],
  ['letters in place of 1 and 0', '7K2M-Q9XD-4lBT-HOWZ'],
  ['its whole link', 'https://fleet.company.example/invite?code=7K2M-Q9XD-41BT-H0WZ&source=mail'],
])('parses a code with %s', (_description, text) => {
  expect(inviteCodeSchema.parse(text)).toBe('7K2M-Q9XD-41BT-H0WZ');
});

it.each(['', '7K2M-Q9XD-41BT-H0W', '7K2M-Q9XD-41BT-H0WZ1', '7K2M-Q9XD-41BT-H0W\0'])(
  'names the expected length for %j',
  (text) => {
    expect(inviteCodeSchema.safeParse(text).error.issues).toMatchObject([
      { message: 'Expected a code of 16 characters' },
    ]);
  },
);
