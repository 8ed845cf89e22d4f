import { describe, expect, it } from 'vitest';
import { parseRecording } from '../../dev/replay/recording.js';

const TS = '2025-03-02T08:00:00Z';
const LATER_TS = '2025-03-02T08:01:00Z';

describe('parseRecording', () => {
  it.each([
    ['commas', `ts,tank1_level_m3\n${TS},142.6`],
    ['a BOM and CRLF', `\uFEFFts,tank1_level_m3\r\n${TS},142.6\r\n`],
    ['mixed line endings', `ts,tank1_level_m3\r\n${TS},142.6\n`],
    ['UTF-16', Buffer.from(`\uFEFFts;tank1_level_m3\r\n${TS};142,6\r\n`, 'utf16le')],
    ['semicolons and decimal commas', `ts;tank1_level_m3\n${TS};142,6`],
    ['semicolons and decimal points', `ts;tank1_level_m3\n${TS};142.6`],
    ['blank rows', `\nts,tank1_level_m3\n\n , \n${TS},142.6\n\n`],
    ['a row without values', `ts,tank1_level_m3\n${TS},142.6\n${LATER_TS},`],
    ['header case and spaces', ` TS , Tank 1 Level M3 \n${TS}, 142.6 `],
    ['quoted cells', `"ts","tank1_level_m3"\n"${TS}","142.6"`],
    ['an offset', 'tank1_level_m3,ts\n142.6,2025-03-02 15:00+07:00'],
  ])('reads a file with %s', (_name, content) => {
    const { rows } = parseRecording(content);

    expect(rows).toMatchObject([{ timestampMs: 1740902400000, values: { tank1_level_m3: 142.6 } }]);
  });

  it('sorts rows by timestamp', () => {
    const { rows } = parseRecording(`ts,engine1_hours\n${LATER_TS},2\n${TS},1`);

    expect(rows.map((row) => row.lineNumber)).toEqual([3, 2]);
  });

  it.each([
    ['The file is empty', '\n'],
    ['The file has no readings', 'ts,lat,lon\n'],
    ['Line 1: the header has no ts column', 'lat,lon\n1,2'],
    ['Line 1: column "fuel" is not one of ts, lat', `ts,fuel\n${TS},1`],
    ['Line 1: column lat appears twice', `ts,lat,LAT\n${TS},1,1`],
    ['Line 2: ts "2025-03-02 08:00" is not ISO 8601', 'ts,engine1_hours\n2025-03-02 08:00,1'],
    ['Line 4: engine1_hours "n/a" is not a number', `ts,engine1_hours\r\n\r\n\r\n${TS},n/a\r\n`],
    ['Line 2: engine1_hours "1,234" is not a number', `ts,engine1_hours\n${TS},"1,234"`],
    ['Line 2: engine1_hours "1.234" is not a number', `ts;engine1_hours;sog_kn\n${TS};1.234;9,4`],
    ['Line 2: expected 2 cells, found 3', `ts,engine1_hours\n${TS},12,5`],
    ['Line 2: lat -6.1 has no lon', `ts,lat,lon\n${TS},-6.1,`],
    ['Line 3: engine1_hours 2 differs from 1 on line 2', `ts,engine1_hours\n${TS},1\n${TS},2`],
  ])('reports: %s', (message, content) => {
    expect(() => parseRecording(content)).toThrow(message);
  });
});
