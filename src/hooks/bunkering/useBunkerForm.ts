import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import inputLimits from '@/api/inputLimits.json';
import type { Schema } from '@/api/types';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm, type ValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { TimeSpanInput } from '@/utils/time/timeSpan';
import {
  useDeclarationSchema,
  type Declaration,
  type DeclarationInput,
} from './useDeclarationSchema';

type NoteFieldName = 'port' | 'supplier' | 'note_number' | 'sulphur_pct' | 'sample_seal_number';

export type BunkerInput = DeclarationInput &
  TimeSpanInput &
  Record<NoteFieldName, string> & { tank_ids: string[] };

type BunkerValues = {
  tankIds: string[];
  declaration: Declaration;
  note: Pick<Schema<'NewBunkerSession'>, NoteFieldName>;
  period: TimeSpanInput;
};

export type BunkerForm = ValidatedForm<BunkerInput, BunkerValues>;

const EMPTY_INPUT: BunkerInput = {
  tank_ids: [],
  port: '',
  unit: 'm3',
  declared_m3: '',
  declared_t: '',
  density_15c_kg_m3: '',
  fuel_temp_c: '',
  supplier: '',
  note_number: '',
  sulphur_pct: '',
  sample_seal_number: '',
  start_date: '',
  started_at: '',
  end_date: '',
  ended_at: '',
};

type BunkerFormOptions = {
  defaultValues: Partial<BunkerInput>;
  /** True for a past bunkering, the only form that shows the period. */
  requiresPeriod?: boolean;
  onSubmit: (values: BunkerValues) => Promise<void>;
};

/** The state of the forms that start, record, edit and end a session, which share their fields. */
export function useBunkerForm({
  defaultValues,
  requiresPeriod,
  onSubmit,
}: BunkerFormOptions): BunkerForm {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const declarationSchema = useDeclarationSchema().transform((declaration) => ({ declaration }));
  const limits = inputLimits.startBunkerSession;
  const periodText = z.string().min(requiresPeriod ? 1 : 0, t('common.validation.required'));

  const sessionSchema = z
    .object({
      tank_ids: z.array(z.string()).min(1, t('bunkering.form.chooseTank')),
      port: fields.text(limits.port),
      supplier: fields.optionalText(limits.supplier).transform(defaultToNull),
      note_number: fields.optionalText(limits.note_number).transform(defaultToNull),
      sulphur_pct: fields.optionalNumber(limits.sulphur_pct).transform(defaultToNull),
      sample_seal_number: fields.optionalText(limits.sample_seal_number).transform(defaultToNull),
      start_date: periodText,
      started_at: periodText,
      end_date: periodText,
      ended_at: periodText,
    })
    .transform(({ tank_ids, start_date, started_at, end_date, ended_at, ...note }) => ({
      tankIds: tank_ids,
      note,
      period: { start_date, started_at, end_date, ended_at },
    }));

  return useValidatedForm<BunkerInput, BunkerValues>({
    schema: z.intersection(sessionSchema, declarationSchema),
    defaultValues: { ...EMPTY_INPUT, ...defaultValues },
    onSubmit,
  });
}

/** An omitted field would keep its stored value; null clears it. */
function defaultToNull<Value>(value: Value | undefined): Value | null {
  return value ?? null;
}
