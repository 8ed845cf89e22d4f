import type { TFunction } from 'i18next';
import type { Schema } from '@/api/types';
import type { QuantityFormatter, Unit } from '@/utils/format/quantityFormat';
import { countEnteredDecimals } from './bunkerQuantities';

/** `value` is null for a field that was left empty. */
export type NoteEntry = { label: string; value: string | null };

/** The delivery note's fields as they were entered, whatever the unit setting. */
export function listNoteEntries(
  session: Schema<'BunkerSession'>,
  { formatQuantity }: QuantityFormatter,
  t: TFunction,
): NoteEntry[] {
  function formatAsEntered(amount: number | null, unit: Unit): string | null {
    return amount === null ? null : formatQuantity(amount, unit, countEnteredDecimals(amount)).text;
  }

  const volume = formatAsEntered(session.declared_m3, 'm3');
  const tonnes = formatAsEntered(session.declared_t, 't');
  return [
    { label: t('bunkering.note.quantity'), value: tonnes ? `${tonnes} (${volume})` : volume },
    {
      label: t('bunkering.note.density'),
      value: formatAsEntered(session.density_15c_kg_m3, 'kgm3'),
    },
    {
      label: t('bunkering.note.temperature'),
      value: formatAsEntered(session.fuel_temp_c, 'celsius'),
    },
    { label: t('bunkering.note.sulphur'), value: formatAsEntered(session.sulphur_pct, 'percent') },
    { label: t('bunkering.note.port'), value: session.port },
    { label: t('bunkering.note.supplier'), value: session.supplier },
    { label: t('bunkering.note.number'), value: session.note_number },
    { label: t('bunkering.note.seal'), value: session.sample_seal_number },
  ];
}
