import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/forms/DateField';
import { Text } from '@/components/ui/Text';
import type { BunkerForm } from '@/hooks/useBunkerForm';
import { useFormatter } from '@/hooks/useFormatter';
import { FieldRow } from './FieldRow';

type PeriodFieldsProps = { form: BunkerForm; maximumDate: string };

export function PeriodFields({ form, maximumDate }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const { control, setValue } = form;
  const dateProps = { form, mode: 'date', maximumDate } as const;

  // Most deliveries end on the day that they start.
  const startDate = useWatch({ control, name: 'start_date' });
  useEffect(() => setValue('end_date', startDate), [setValue, startDate]);

  return (
    <>
      <Text color="muted">{t('bunkering.past.hint', { timeZone })}</Text>
      <FieldRow>
        <DateField {...dateProps} name="start_date" label={t('bunkering.past.startDate')} />
        <DateField
          form={form}
          mode="time"
          name="started_at"
          label={t('bunkering.past.startTime')}
        />
      </FieldRow>
      <FieldRow>
        <DateField {...dateProps} name="end_date" label={t('bunkering.past.endDate')} />
        <DateField form={form} mode="time" name="ended_at" label={t('bunkering.past.endTime')} />
      </FieldRow>
    </>
  );
}
