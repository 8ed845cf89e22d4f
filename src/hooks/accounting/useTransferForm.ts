import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { withId } from '@/api/client';
import inputLimits from '@/api/inputLimits.json';
import type { Schema } from '@/api/types';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm, type ValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { goBack } from '@/utils/navigation';
import { MS_PER_MINUTE } from '@/utils/time/instants';
import { toTimestampSpan, type TimeSpanInput } from '@/utils/time/timeSpan';
import { showSuccessToast } from '@/utils/toasts';

/** `volume_m3` is in the user's stock unit. */
type TransferFields = TimeSpanInput & { recipient: string; volume_m3: string };

type TransferFormState = ValidatedForm<TransferFields, Schema<'NewTransfer'>>;

/** The form starts with the times of `loss`, if there is one. */
export function useTransferForm(
  vessel: Schema<'Dashboard'>,
  loss?: Schema<'FuelLoss'>,
): TransferFormState {
  const { t } = useTranslation();
  const { convertStock, toTimestamp, toWallClock } = useFormatter();
  const fields = useFieldSchemas();
  const recordTransfer = useApiMutation((api, body: Schema<'NewTransfer'>) =>
    api.POST('/vessels/{id}/transfers', { ...withId(vessel.id), body }),
  );

  const today = { date: toWallClock(useCurrentTime(MS_PER_MINUTE)).date, time: '' };
  const start = loss ? toWallClock(loss.started_at) : today;
  const end = loss ? toWallClock(loss.ended_at) : today;
  const timeSchema = z.string().min(1, t('accounting.form.timeRequired'));

  return useValidatedForm({
    schema: z
      .object({
        recipient: fields.text(inputLimits.recordTransfer.recipient),
        volume_m3: fields.number(inputLimits.recordTransfer.volume_m3),
        start_date: z.string(),
        started_at: timeSchema,
        end_date: z.string(),
        ended_at: timeSchema,
      })
      .transform((values) => ({
        recipient: values.recipient,
        volume_m3: values.volume_m3 / convertStock(1, vessel.density_kg_m3),
        ...toTimestampSpan(values, toTimestamp),
      })),
    defaultValues: {
      recipient: '',
      volume_m3: '',
      start_date: start.date,
      started_at: start.time,
      end_date: end.date,
      ended_at: end.time,
    },
    async onSubmit(transfer) {
      await recordTransfer.mutateAsync(transfer);
      showSuccessToast(t('accounting.form.saved'));
      goBack();
    },
  });
}
