import Cog from 'lucide-react-native/icons/cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { withId } from '@/api/client';
import inputLimits from '@/api/inputLimits.json';
import type { Schema } from '@/api/types';
import { DateField } from '@/components/forms/DateField';
import { Form } from '@/components/forms/Form';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { goBack } from '@/utils/navigation';
import { MS_PER_MINUTE } from '@/utils/time/instants';
import { showSuccessToast } from '@/utils/toasts';

const LIMITS = inputLimits.recordService;

/** A backdated service sorts after any other of that day, so that it can correct one. */
const BACKDATED_SERVICE_TIME = '23:59';

type ServiceFormProps = { engine: Schema<'EngineGauge'> };

export function ServiceForm({ engine }: ServiceFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, toTimestamp, toWallClock } = useFormatter();
  const fields = useFieldSchemas();
  const today = toWallClock(useCurrentTime(MS_PER_MINUTE)).date;
  const hasHoursReading = engine.running_hours !== null;
  const recordService = useApiMutation((api, body: Schema<'NewServiceRecord'>) =>
    api.POST('/engines/{id}/service-records', { ...withId(engine.id), body }),
  );

  /** Today's service takes the server's current time. */
  function toServiceTime(date: string): string | undefined {
    return date === today ? undefined : toTimestamp({ date, time: BACKDATED_SERVICE_TIME });
  }

  const form = useValidatedForm({
    schema: z.object({
      performed_at: z.string().transform(toServiceTime),
      running_hours: fields.optionalNumber(LIMITS.running_hours),
      description: fields.optionalText(LIMITS.description),
    }),
    defaultValues: { performed_at: today, running_hours: '', description: '' },
    async onSubmit(values) {
      await recordService.mutateAsync(values);
      showSuccessToast(t('maintenance.record.saved', { name: engine.name }));
      goBack();
    },
  });

  const hoursLabelKey = hasHoursReading ? 'optionalHours' : 'hours';
  const counterText = hasHoursReading
    ? t('maintenance.record.counter', { hours: formatQuantity(engine.running_hours, 'h').text })
    : t('maintenance.service.status.unreported');

  return (
    <Form form={form} submitLabel={t('maintenance.record.save')}>
      <RowGroup>
        <Row icon={Cog} title={engine.name} subtitle={counterText} />
      </RowGroup>
      <DateField
        form={form}
        name="performed_at"
        mode="date"
        label={t('maintenance.record.date')}
        maximumDate={today}
      />
      <NumberField
        form={form}
        name="running_hours"
        unit="h"
        label={t(`maintenance.record.${hoursLabelKey}`)}
        hint={t(`maintenance.record.${hoursLabelKey}Hint`)}
        nextField="description"
      />
      <TextField
        form={form}
        name="description"
        label={t('maintenance.record.description')}
        multiline
      />
    </Form>
  );
}
