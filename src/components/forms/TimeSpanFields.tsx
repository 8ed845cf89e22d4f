import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ValidatedForm } from '@/hooks/forms/useValidatedForm';
import type { TimeSpanInput } from '@/utils/time/timeSpan';
import { DateField } from './DateField';
import { FieldRow } from './FieldRow';

type TimeSpanFieldsProps<Fields extends TimeSpanInput, Output> = {
  form: ValidatedForm<Fields, Output>;
  maximumDate?: string;
};

/** The date and time of a start and an end. Choosing the start date sets the end date too. */
export function TimeSpanFields<Fields extends TimeSpanInput, Output>({
  form,
  maximumDate,
}: TimeSpanFieldsProps<Fields, Output>): ReactNode {
  const { t } = useTranslation();
  // TypeScript cannot derive the paths of a generic type from its constraint.
  const toPath = (name: keyof TimeSpanInput): FieldPathByValue<Fields, string> =>
    name as FieldPathByValue<Fields, string>;
  const { field: endDateField } = useController({
    control: form.control,
    name: toPath('end_date'),
  });
  const dateProps = { form, mode: 'date', maximumDate } as const;
  const timeProps = { form, mode: 'time' } as const;

  return (
    <>
      <FieldRow>
        <DateField
          {...dateProps}
          name={toPath('start_date')}
          label={t('common.startDate')}
          onChange={endDateField.onChange}
        />
        <DateField {...timeProps} name={toPath('started_at')} label={t('common.startTime')} />
      </FieldRow>
      <FieldRow>
        <DateField {...dateProps} name={toPath('end_date')} label={t('common.endDate')} />
        <DateField {...timeProps} name={toPath('ended_at')} label={t('common.endTime')} />
      </FieldRow>
    </>
  );
}
