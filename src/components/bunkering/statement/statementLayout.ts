import type { Schema } from '@/api/types';

export type StatementLayout = { fontSizePx: number; sectionGapPx: number; chartHeight: number };

/** Largest type first. Each fits one page within its limits, with every warning present. */
const LAYOUTS = [
  { maxTankCount: 4, maxTextLength: 150, fontSizePx: 11, sectionGapPx: 18, chartHeight: 180 },
  { maxTankCount: 12, maxTextLength: 300, fontSizePx: 9.5, sectionGapPx: 12, chartHeight: 120 },
];

/** Fits 12 tanks on one page with every text at its maximum length. */
const SMALLEST_LAYOUT = { fontSizePx: 8, sectionGapPx: 9, chartHeight: 100 };

export function chooseLayout(session: Schema<'BunkerSession'>): StatementLayout {
  const userText = [
    session.vessel_name,
    session.ended_by_name,
    session.port,
    session.supplier,
    session.note_number,
    session.sample_seal_number,
    ...session.tank_names,
  ].join('');
  const layout = LAYOUTS.find(
    ({ maxTankCount, maxTextLength }) =>
      session.tanks.length <= maxTankCount && userText.length <= maxTextLength,
  );
  return layout ?? SMALLEST_LAYOUT;
}
