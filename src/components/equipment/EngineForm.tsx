import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { withId } from '@/api/client';
import inputLimits from '@/api/inputLimits.json';
import type { Schema } from '@/api/types';
import { Form } from '@/components/forms/Form';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';
import { RemoveEquipmentButton } from './RemoveEquipmentButton';

const LIMITS = inputLimits.createEngine;
const DEFAULT_MAX_TEMP_C = 95;
const DEFAULT_SERVICE_INTERVAL_H = 500;

type EngineFormProps = { vesselId: string; engine?: Schema<'Engine'> };

/** Edits `engine`, or adds one when it is absent. */
export function EngineForm({ vesselId, engine }: EngineFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const saveEngine = useApiMutation((api, body: Schema<'NewEngine'>) =>
    engine
      ? api.PATCH('/engines/{id}', { ...withId(engine.id), body })
      : api.POST('/vessels/{id}/engines', { ...withId(vesselId), body }),
  );
  const form = useValidatedForm({
    schema: z.object({
      name: fields.text(LIMITS.name),
      rated_kw: fields.number(LIMITS.rated_kw),
      max_flow_lph: fields.number(LIMITS.max_flow_lph),
      max_temp_c: fields.number(LIMITS.max_temp_c),
      service_interval_h: fields.number(LIMITS.service_interval_h),
      hours_at_last_service: fields
        .optionalNumber(LIMITS.hours_at_last_service)
        .transform((hours) => hours ?? null),
    }),
    defaultValues: {
      name: engine?.name ?? '',
      rated_kw: fields.toNumberText(engine?.rated_kw),
      max_flow_lph: fields.toNumberText(engine?.max_flow_lph),
      max_temp_c: fields.toNumberText(engine?.max_temp_c ?? DEFAULT_MAX_TEMP_C),
      service_interval_h: fields.toNumberText(
        engine?.service_interval_h ?? DEFAULT_SERVICE_INTERVAL_H,
      ),
      hours_at_last_service: fields.toNumberText(engine?.hours_at_last_service),
    },
    async onSubmit(values) {
      const { name } = await saveEngine.mutateAsync(values);
      showSuccessToast(t('common.saved', { name }));
      goBack();
    },
  });

  return (
    <Form
      form={form}
      submitLabel={t(engine ? 'common.saveChanges' : 'equipment.engine.save')}
      footer={
        engine && <RemoveEquipmentButton kind="engine" equipment={engine} onRemoved={form.reset} />
      }
    >
      <TextField
        form={form}
        name="name"
        label={t('equipment.engine.name')}
        hint={t('equipment.engine.nameHint')}
        autoCorrect={false}
        nextField="rated_kw"
      />
      <NumberField
        form={form}
        name="rated_kw"
        unit="kw"
        label={t('equipment.engine.power')}
        nextField="max_flow_lph"
      />
      <NumberField
        form={form}
        name="max_flow_lph"
        unit="lph"
        label={t('equipment.engine.maxFlow')}
        hint={t('equipment.engine.limitHint')}
        nextField="max_temp_c"
      />
      <NumberField
        form={form}
        name="max_temp_c"
        unit="celsius"
        label={t('equipment.engine.maxTemperature')}
        hint={t('equipment.engine.limitHint')}
        nextField="service_interval_h"
      />
      <NumberField
        form={form}
        name="service_interval_h"
        unit="h"
        label={t('equipment.engine.serviceInterval')}
        nextField="hours_at_last_service"
      />
      <NumberField
        form={form}
        name="hours_at_last_service"
        unit="h"
        label={t('equipment.engine.lastService')}
        hint={t('equipment.engine.lastServiceHint')}
      />
    </Form>
  );
}
