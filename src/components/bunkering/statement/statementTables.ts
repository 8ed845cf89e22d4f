import {
  addPlusSign,
  convertResult,
  countEnteredDecimals,
  MEASURED_DECIMALS,
} from '@/utils/bunkering/bunkerQuantities';
import type { Quantity, StockUnit } from '@/utils/format/quantityFormat';
import { html, type Html } from '@/utils/text/html';
import type { StatementContext } from './statementContext';

/** States both units whatever the unit setting: gauges measure volume and invoices state tonnes. */
export function renderResultTable({ session, formatter, t }: StatementContext): Html {
  function renderRow(unit: StockUnit): Html {
    const { delivered, declared, difference } = convertResult(session, unit);
    const formatAmount = (amount: number, decimals = MEASURED_DECIMALS): Quantity =>
      formatter.formatQuantity(amount, unit, decimals);
    const isNoteTonnes = unit === 't' && session.declared_t !== null;
    const declaredDecimals = isNoteTonnes ? countEnteredDecimals(declared) : MEASURED_DECIMALS;

    return html`<tr>
      <td>${formatAmount(delivered).text}</td>
      <td>${formatAmount(declared, declaredDecimals).text}</td>
      <td>${addPlusSign(formatAmount(difference), difference).text}</td>
    </tr>`;
  }

  return html`<table>
    <tr>
      <th>${t('bunkering.delivered')}</th>
      <th>${t('bunkering.declared')}</th>
      <th>${t('bunkering.difference')}</th>
    </tr>
    ${renderRow('m3')} ${renderRow('t')}
  </table>`;
}

/** Levels are in m³ to the litre, as the server compares them, so rows and columns add up. */
export function renderTankTable({ session, formatter, t }: StatementContext): Html {
  const formatVolume = (volumeM3: number): string =>
    formatter.formatQuantity(volumeM3, 'm3', MEASURED_DECIMALS).text;
  const tankRows = session.tanks.map(
    (tank) =>
      html`<tr>
        <td class="name">${tank.name}</td>
        <td>${formatVolume(tank.start_level_m3)}</td>
        <td class="time">${formatter.formatInstant(tank.start_level_ts)}</td>
        <td>${formatVolume(tank.level_m3)}</td>
        <td class="time">${formatter.formatInstant(tank.level_ts)}</td>
        <td>${formatVolume(tank.delivered_m3)}</td>
      </tr>`,
  );

  return html`<table class="tanks">
    <tr>
      <th class="name">${t('bunkering.statement.tank')}</th>
      <th>${t('bunkering.facts.startLevel')}</th>
      <th class="time">${t('bunkering.statement.readAt')}</th>
      <th>${t('bunkering.facts.endLevel')}</th>
      <th class="time">${t('bunkering.statement.readAt')}</th>
      <th>${t('bunkering.delivered')}</th>
    </tr>
    ${tankRows}
    <tr class="total">
      <td class="name">${t('bunkering.statement.total')}</td>
      <td>${formatVolume(session.start_level_m3)}</td>
      <td></td>
      <td>${formatVolume(session.level_m3)}</td>
      <td></td>
      <td>${formatVolume(session.delivered_m3)}</td>
    </tr>
  </table>`;
}
