import { fitHorizontalTicks } from '@/components/charts/chartLayout';
import { i18n } from '@/i18n';
import { createTimeTicks } from '@/utils/charts/timeTicks';
import { createTimeFormatter } from '@/utils/time/timeFormat';

describe('createTimeTicks', () => {
  function listTicks(timeZone, start, end) {
    const formatter = createTimeFormatter('en-GB', timeZone, i18n.getFixedT('en'));
    return createTimeTicks(Date.parse(start), Date.parse(end), 5, formatter);
  }

  const listLabels = (...parameters) => listTicks(...parameters).map(({ label }) => label);

  it('rounds to the hours of a zone with a 45-minute offset', () => {
    expect(listTicks('Asia/Kathmandu', '2024-03-01T00:00Z', '2024-03-02T00:00Z')[0]).toEqual({
      timestampMs: Date.parse('2024-03-01T00:15Z'),
      label: '06:00',
    });
  });

  it('labels a month with dates', () => {
    expect(listLabels('Asia/Jakarta', '2024-02-01T00:00Z', '2024-03-01T00:00Z')).toEqual([
      '4\u00A0Feb',
      '11\u00A0Feb',
      '18\u00A0Feb',
      '25\u00A0Feb',
    ]);
  });

  it('omits the hour that daylight saving skips', () => {
    expect(listLabels('Europe/Oslo', '2024-03-30T23:00Z', '2024-03-31T03:00Z')).toEqual([
      '00:00',
      '01:00',
      '03:00',
      '04:00',
      '05:00',
    ]);
  });

  it('labels the start of a span that contains no whole minute', () => {
    expect(listLabels('UTC', '2024-03-01T08:15:10Z', '2024-03-01T08:15:40Z')).toEqual(['08:15']);
  });
});

describe('fitHorizontalTicks', () => {
  function fitPositions(positions) {
    const ticks = positions.map((x) => ({ x, label: '08:00' }));
    return fitHorizontalTicks(ticks, 200).map(({ x }) => x);
  }

  it('keeps labels that have room', () => {
    expect(fitPositions([50, 100, 150])).toEqual([50, 100, 150]);
  });

  it('drops overlapping labels evenly and keeps the last', () => {
    expect(fitPositions([60, 90, 120, 150])).toEqual([90, 150]);
  });

  it('moves a label at the edge inside the chart', () => {
    expect(fitPositions([200])).toEqual([183.5]);
  });
});
