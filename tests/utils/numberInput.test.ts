import fc from 'fast-check';
import { formatNumberInput, getSeparators, parseNumberInput } from '@/utils/format/numberInput';

const getFormat = (locale, matchesPhone = true) => ({ ...getSeparators(locale), matchesPhone });

it.each([
  ['en-US', '99.5', 99.5],
  ['en-US', '99,5', 99.5],
  ['en-US', ' 1,650 ', 1650],
  ['en-US', '1.650', 1.65],
  ['en-US', '0,500', 0.5],
  ['en-US', '1,234,567.8', 1234567.8],
  ['en-US', '1.234,5', 1234.5],
  ['en-US', '.5', 0.5],
  ['en-US', '-5', -5],
  ['en-IN', '1,00,000', 100000],
  ['id-ID', '1.650', 1650],
  ['id-ID', '1,650', 1.65],
  ['id-ID', '99.5', 99.5],
  ['fr-FR', '1\u202F650,5', 1650.5],
  ['de-CH', '1’650.5', 1650.5],
])('in %s reads "%s" as %d', (locale, text, value) => {
  expect(parseNumberInput(text, getFormat(locale))).toEqual({ value });
});

it.each(['12abc', '1e3', '1.2.3', '1,2,3', '12 5', '1,234,5', '-', '0x10'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumberInput(text, getFormat('en-US'))).toEqual({ error: 'invalid' });
  },
);

it('rejects 1.650 as ambiguous in a locale that does not use the point', () => {
  expect(parseNumberInput('1.650', getFormat('fr-FR'))).toEqual({ error: 'ambiguous' });
});

it('rejects 1.650 as ambiguous when the app and the phone disagree on the point', () => {
  expect(parseNumberInput('1.650', getFormat('id-ID', false))).toEqual({ error: 'ambiguous' });
});

it('reads back every initial text', () => {
  const values = fc.nat(1e9).map((thousandths) => thousandths / 1000);
  const formats = fc
    .tuple(fc.constantFrom('en-US', 'id-ID', 'fr-FR'), fc.boolean())
    .map(([locale, matchesPhone]) => getFormat(locale, matchesPhone));

  fc.assert(
    fc.property(values, formats, (value, format) => {
      expect(parseNumberInput(formatNumberInput(value, format), format)).toEqual({ value });
    }),
    { examples: [[157.851, getFormat('id-ID', false)]] },
  );
});
