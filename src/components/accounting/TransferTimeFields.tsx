import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '@/components/bunkering/forms/FieldRow';
import { DateField } from '@/components/forms/DateField';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { TransferFormState } from '@/hooks/useTransferForm';

type TransferTimeFieldsProps = { form: TransferFormState };

export function TransferTimeFields({ form }: TransferTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const { subscribe, setValue } = form;

  // Most transfers end on the day that they start.
  useEffect(
    () =>
      subscribe({
        name: 'start_date',
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name === 'start_date') setValue('end_date', values.start_date);
        },
      }),
    [subscribe, setValue],
  );

  return (
    <>
      <FieldRow>
        <DateField
          form={form}
          mode="date"
          name="start_date"
          label={t('accounting.form.startDate')}
        />
        <DateField
          form={form}
          mode="time"
          name="started_at"
          label={t('accounting.form.startTime')}
        />
      </FieldRow>
      <FieldRow>
        <DateField form={form} mode="date" name="end_date" label={t('accounting.form.endDate')} />
        <DateField form={form} mode="time" name="ended_at" label={t('accounting.form.endTime')} />
      </FieldRow>
      <Text variant="caption" color="muted" className="-mt-2">
        {t('accounting.form.timeHint', { timeZone: timeZone.replaceAll('_', ' ') })}
      </Text>
    </>
  );
}
