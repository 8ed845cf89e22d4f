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

const LIMITS = inputLimits.createTank;
const DEFAULT_LOW_PCT = 20;

type TankFormProps = { vesselId: string; tank?: Schema<'Tank'> };

/** Edits `tank`, or adds one when it is absent. */
export function TankForm({ vesselId, tank }: TankFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const saveTank = useApiMutation((api, body: Schema<'NewTank'>) =>
    tank
      ? api.PATCH('/tanks/{id}', { ...withId(tank.id), body })
      : api.POST('/vessels/{id}/tanks', { ...withId(vesselId), body }),
  );
  const form = useValidatedForm({
    schema: z.object({
      name: fields.text(LIMITS.name),
      capacity_m3: fields.number(LIMITS.capacity_m3),
      low_pct: fields.number(LIMITS.low_pct),
    }),
    defaultValues: {
      name: tank?.name ?? '',
      capacity_m3: fields.toNumberText(tank?.capacity_m3),
      low_pct: fields.toNumberText(tank?.low_pct ?? DEFAULT_LOW_PCT),
    },
    async onSubmit(values) {
      const { name } = await saveTank.mutateAsync(values);
      showSuccessToast(t('common.saved', { name }));
      goBack();
    },
  });

  return (
    <Form
      form={form}
      submitLabel={t(tank ? 'common.saveChanges' : 'equipment.tank.save')}
      footer={tank && <RemoveEquipmentButton kind="tank" equipment={tank} onRemoved={form.reset} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('equipment.tank.name')}
        hint={t('equipment.tank.nameHint')}
        autoCorrect={false}
        nextField="capacity_m3"
      />
      <NumberField
        form={form}
        name="capacity_m3"
        unit="m3"
        label={t('equipment.tank.capacity')}
        nextField="low_pct"
      />
      <NumberField
        form={form}
        name="low_pct"
        unit="percent"
        label={t('equipment.tank.lowLevel')}
        hint={t('equipment.tank.lowLevelHint')}
      />
    </Form>
  );
}
