import { act, fireEvent, screen } from '@testing-library/react-native';

const CHART_WIDTH = 300;

/** Lays out the chart whose summary matches `name`, and taps it at `x`. Returns the chart. */
export async function tapChart(name, x) {
  const chart = await screen.findByRole('img', { name });
  await act(async () =>
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } }),
  );
  await act(async () => {
    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: x } });
    fireEvent(chart, 'responderRelease');
  });
  return chart;
}
