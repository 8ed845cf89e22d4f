import { BRAND_MARK_PATHS } from '@/theme/brandMark';
import { countEnteredDecimals } from '@/utils/bunkering/bunkerQuantities';
import { describeResult, getVerdict } from '@/utils/bunkering/bunkerVerdict';
import { describeDrops, listResultWarnings } from '@/utils/bunkering/bunkerWarnings';
import { listNoteEntries, type NoteEntry } from '@/utils/bunkering/deliveryNote';
import { MISSING_VALUE } from '@/utils/format/quantityFormat';
import { html, type Html } from '@/utils/text/html';
import type { Instant } from '@/utils/time/instants';
import { VERDICT_STYLES } from '../verdictStyles';
import { renderLevelChart } from './statementChart';
import { formatFullInstant, type StatementContext } from './statementContext';
import { chooseLayout } from './statementLayout';
import { renderStyles } from './statementStyles';
import { renderResultTable, renderTankTable } from './statementTables';

/** Enough to reproduce the tonnes of a 1,000 m³ delivery to the kilogram. */
const FACTOR_DECIMALS = 7;

/** Returns a completed session's statement as an HTML document for one A4 page. */
export function buildStatementHtml(input: StatementContext): string {
  const formatInstant = (instant: Instant): string => formatFullInstant(instant, input.formatter);
  const context = { ...input, formatter: { ...input.formatter, formatInstant } };
  const { session, formatter, t } = context;
  const layout = chooseLayout(session);
  const verdict = getVerdict(session);

  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${t('bunkering.statement.title')}</title>
        ${renderStyles(layout, VERDICT_STYLES[verdict].tone)}
      </head>
      <body>
        ${renderHeader(context)}
        <section class="result">
          <div>
            <h2>${t(`bunkering.verdict.${verdict}`)}</h2>
            <p>${describeResult(session, formatter, t)}</p>
          </div>
          ${renderResultTable(context)}
        </section>
        <section>${renderParticulars(context)}</section>
        <section>${renderTankTable(context)}</section>
        <section>${renderCurve(context, layout.chartHeight)}</section>
        <section>${renderWarnings(context)}</section>
        <section>${renderMethod(context)}</section>
        ${renderSignatures(context)}
      </body>
    </html>`.markup;
}

function renderHeader({ session, fetchedAtMs, formatter, t }: StatementContext): Html {
  const imoSuffix = session.vessel_imo ? ` · IMO\u00A0${session.vessel_imo}` : '';
  const time = formatter.formatInstant(fetchedAtMs);
  return html`<header>
    <div>
      <h1>${t('bunkering.statement.title')}</h1>
      <p class="vessel">${session.vessel_name}${imoSuffix}</p>
    </div>
    <div class="brand">
      <p>
        <svg viewBox="0 0 48 48">
          <path
            d="${BRAND_MARK_PATHS.outline}"
            fill="none"
            stroke="currentColor"
            stroke-width="3"
          />
          <path d="${BRAND_MARK_PATHS.fill}" />
        </svg>
        ${t('common.appName')}
      </p>
      <small>${t('bunkering.statement.asOf', { time })}</small>
    </div>
  </header>`;
}

function renderParticulars({ session, formatter, t }: StatementContext): Html {
  const { started_at: startedAt, ended_at: endedAt } = session;
  const entries: NoteEntry[] = [
    { label: t('bunkering.facts.started'), value: formatter.formatInstant(startedAt) },
    { label: t('bunkering.facts.ended'), value: endedAt && formatter.formatInstant(endedAt) },
    { label: t('bunkering.statement.fuel'), value: session.fuel_type },
    {
      label: t(session.recorded_at ? 'bunkering.facts.recordedBy' : 'bunkering.facts.endedBy'),
      value: session.ended_by_name,
    },
    ...listNoteEntries(session, formatter, t),
  ];
  const definitions = entries.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value ?? MISSING_VALUE}</dd>
      </div>`,
  );
  return html`<dl>${definitions}</dl>`;
}

function renderCurve(context: StatementContext, chartHeight: number): Html {
  const { session, formatter, t } = context;
  return html`<h2>
      ${t('bunkering.chart.title', { count: session.tanks.length })}
      <small>${t('bunkering.statement.chartUnits', { timeZone: formatter.timeZone })}</small>
    </h2>
    <figure>${renderLevelChart(context, chartHeight)}</figure>`;
}

function renderWarnings({ session, formatter, t }: StatementContext): Html {
  const hasGap = session.level_curve.some((point) => point.follows_gap);
  const items = [
    describeDrops(session, formatter, t),
    hasGap ? t('bunkering.statement.gap') : null,
    ...listResultWarnings(session, formatter, t),
  ]
    .filter((warning) => warning !== null)
    .map((warning) => html`<li>${warning}</li>`);

  return html`<h2>${t('bunkering.statement.warnings')}</h2>
    ${
      items.length > 0
        ? html`<ul>
            ${items}
          </ul>`
        : t('bunkering.statement.noWarnings')
    }`;
}

function renderMethod({ session, formatter, t }: StatementContext): Html {
  const { volume_correction_factor: correctionFactor, recorded_at: recordedAt } = session;
  const formatFactor = (factor: number): string =>
    formatter.formatNumber(factor, countEnteredDecimals(Number(factor.toFixed(FACTOR_DECIMALS))));
  const tonnes = formatFactor(session.tonnes_per_m3);

  const conversionMethod =
    correctionFactor === null
      ? t('bunkering.statement.densityMethod', { tonnes })
      : t('bunkering.statement.tableMethod', {
          tonnes,
          correctionFactor: formatFactor(correctionFactor),
        });
  const recordingNote =
    recordedAt && t('bunkering.statement.recorded', { time: formatter.formatInstant(recordedAt) });

  return html`<h2>${t('bunkering.statement.method')}</h2>
    <p>${t('bunkering.statement.levelMethod')} ${conversionMethod} ${recordingNote ?? ''}</p>`;
}

function renderSignatures({ t }: StatementContext): Html {
  const instruction = html`<small>${t('bunkering.statement.signature')}</small>`;
  return html`<footer>
    <p><b>${t('bunkering.statement.forVessel')}</b> ${instruction}</p>
    <p><b>${t('bunkering.statement.forSupplier')}</b> ${instruction}</p>
  </footer>`;
}
