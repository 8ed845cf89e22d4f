import { act, screen, waitFor } from '@testing-library/react-native';
import { buildComparison, buildSummary, buildVesselReport } from '../../dev/api/fixtures/reports';
import { buildFleet, buildVessel } from '../../dev/api/fixtures/vessels';
import { pressControl } from '../support/actions';
import { tapChart } from '../support/charts';
import { api, renderApp, services } from '../support/renderApp';

function renderReport(overrides = {}) {
  api.responses.getVesselReport = buildVesselReport(overrides);
  renderApp('/reports');
}

function waitForReportQuery(expectedQuery) {
  return waitFor(() =>
    expect(api.listRequests('getVesselReport').at(-1).query).toEqual(expectedQuery),
  );
}

describe('figures', () => {
  it('show their change', async () => {
    renderReport();

    expect(await screen.findByLabelText('Down 4.9%')).toBeOnTheScreen();
  });

  it.each([
    ['a period in progress', { summary: buildSummary({ is_in_progress: true }) }, 'In progress'],
    ['partial coverage', { summary: buildSummary({ coverage_pct: 62.9 }) }, '62% coverage'],
    [
      'a partial comparison',
      { comparison: buildComparison({ basis: 'same_elapsed_time' }) },
      'Compared with the same part of the week before.',
    ],
    [
      "the previous period's coverage",
      { comparison: buildComparison({ previous_coverage_pct: 40 }) },
      /That period had 40% coverage/,
    ],
    ["a year's fuel in tonnes", { summary: buildSummary({ period: 'yearly' }) }, '45.0 t'],
    [
      "the litres of a year's operating modes",
      { summary: buildSummary({ period: 'yearly' }) },
      '52,310 L',
    ],
  ])('state %s', async (_description, overrides, expectedText) => {
    renderReport(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('state no coverage while only the next reading is missing', async () => {
    renderReport({ summary: buildSummary({ is_in_progress: true, coverage_pct: 99.9 }) });
    await screen.findByText('In progress');

    expect(screen.queryByText(/coverage/)).not.toBeOnTheScreen();
  });
});

describe('period', () => {
  it("starts as the current week in the company's time zone", async () => {
    // Sunday in UTC and Monday in Asia/Jakarta.
    jest.setSystemTime(Date.parse('2025-03-02T18:00:00Z'));

    renderReport();

    await waitForReportQuery({ period: 'weekly', date: '2025-03-03' });
  });

  it('cannot move past the current one', async () => {
    renderReport();

    expect(await screen.findByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  it('keeps its date when the type changes', async () => {
    renderReport();
    await pressControl('Previous week');

    await pressControl('Monthly', 'radio');

    await waitForReportQuery({ period: 'monthly', date: '2025-02-01' });
  });

  it.each([
    ['2024-12-25', '2024-12-23'],
    ['1999-06-01', '2001-01-01'],
  ])('moves to the week of the picked date %s', async (pickedDate, expectedDate) => {
    renderReport();
    await pressControl(/^Date:/);

    await act(async () => services.DatePicker.mock.lastCall[0].onSelect(pickedDate));

    await waitForReportQuery({ period: 'weekly', date: expectedDate });
  });

  it('returns offline from an uncached period to a cached one', async () => {
    renderReport();
    await screen.findByText('984 nm');
    services.isServerReachable = false;
    await pressControl('Previous week');
    await screen.findByText('You’re offline');

    await pressControl('Next week');

    expect(await screen.findByText('984 nm')).toBeOnTheScreen();
  });
});

describe('trend', () => {
  it('reads a missing period as missing', async () => {
    const missingWeek = buildSummary({ start: '2025-02-17', end: '2025-02-23', fuel_l: null });
    renderReport({ trend: [missingWeek, buildSummary()] });

    expect(await tapChart(/^17 Feb/, 60)).toHaveTextContent(/17 Feb – 23 Feb.*No data/);
  });

  it('shows the chosen figure', async () => {
    renderReport();
    await pressControl('Figure: Fuel used');

    await pressControl('Distance', 'radio');

    expect(
      await screen.findByRole('img', { name: '17 Feb – 23 Feb, 998 nm; 24 Feb – 2 Mar, 984 nm' }),
    ).toBeOnTheScreen();
  });
});

it('leads from a period without data to the latest reading', async () => {
  api.responses.getFleet = buildFleet([buildVessel({ last_seen: '2025-01-15T08:00:00Z' })]);
  renderReport({ summary: buildSummary({ fuel_l: null, distance_nm: null }) });

  await pressControl('Go to latest reading');

  await waitForReportQuery({ period: 'weekly', date: '2025-01-13' });
});
