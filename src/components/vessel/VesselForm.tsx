import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { withId } from '@/api/client';
import inputLimits from '@/api/inputLimits.json';
import type { Schema } from '@/api/types';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Form } from '@/components/forms/Form';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { DestructiveButton } from '@/components/ui/DestructiveButton';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { hasValidCheckDigit, parseImoNumber } from '@/utils/fleet/imoNumber';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

const LIMITS = inputLimits.createVessel;
const FUEL_TYPES = ['MGO', 'VLSFO', 'HFO', 'LNG'] as const;
const DEFAULT_DENSITIES: Record<Schema<'FuelType'>, number> = {
  MGO: 860,
  VLSFO: 944,
  HFO: 983,
  LNG: 450,
};

type VesselFormProps = { vessel?: Schema<'Vessel'> };

/** Edits `vessel`, or adds one when it is absent. */
export function VesselForm({ vessel }: VesselFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const saveVessel = useApiMutation((api, body: Schema<'NewVessel'>) =>
    vessel
      ? api.PATCH('/vessels/{id}', { ...withId(vessel.id), body })
      : api.POST('/vessels', { body }),
  );
  const deleteVessel = useApiMutation(
    (api, id: string) => api.DELETE('/vessels/{id}', withId(id)),
    { refetchType: 'none' },
  );

  const form = useValidatedForm({
    schema: z.object({
      name: fields.text(LIMITS.name),
      type: fields.text(LIMITS.type),
      imo: z
        .string()
        .refine((text) => text.trim() === '' || parseImoNumber(text), t('vessel.form.imoInvalid'))
        .transform(parseImoNumber),
      fuel_type: z.enum(FUEL_TYPES),
      density_kg_m3: fields.number(LIMITS.density_kg_m3),
    }),
    defaultValues: {
      name: vessel?.name ?? '',
      type: vessel?.type ?? '',
      imo: vessel?.imo ?? '',
      fuel_type: vessel?.fuel_type ?? 'MGO',
      density_kg_m3: fields.toNumberText(vessel?.density_kg_m3 ?? DEFAULT_DENSITIES.MGO),
    },
    async onSubmit(values) {
      const { name } = await saveVessel.mutateAsync(values);
      showSuccessToast(t('common.saved', { name }));
      goBack();
    },
  });
  const imoNumber = parseImoNumber(useWatch({ control: form.control, name: 'imo' }));

  async function confirmDeletion({ id, name }: Schema<'Vessel'>): Promise<void> {
    await deleteVessel.mutateAsync(id);
    showSuccessToast(t('vessel.deletion.done', { name }));
    form.reset();
    router.dismissTo('/');
  }

  const deleteButton = vessel && (
    <DestructiveButton
      label={t('vessel.deletion.action')}
      title={t('vessel.deletion.title', { name: vessel.name })}
      message={t('vessel.deletion.message')}
      onConfirm={() => confirmDeletion(vessel)}
    />
  );

  return (
    <Form
      form={form}
      submitLabel={t(vessel ? 'common.saveChanges' : 'vessel.form.save')}
      footer={deleteButton}
    >
      <TextField
        form={form}
        name="name"
        label={t('vessel.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        nextField="type"
      />
      <TextField
        form={form}
        name="type"
        label={t('vessel.form.type')}
        hint={t('vessel.form.typeHint')}
        nextField="imo"
      />
      <TextField
        form={form}
        name="imo"
        label={t('vessel.form.imo')}
        warning={
          imoNumber && !hasValidCheckDigit(imoNumber) ? t('vessel.form.imoCheckDigit') : undefined
        }
        inputMode="numeric"
        nextField="density_kg_m3"
      />
      <ChoiceField
        form={form}
        name="fuel_type"
        label={t('vessel.form.fuelType')}
        options={FUEL_TYPES.map((value) => ({ value, label: value }))}
        onChange={(fuelType) =>
          form.setValue('density_kg_m3', String(DEFAULT_DENSITIES[fuelType]), {
            shouldValidate: true,
          })
        }
      />
      <NumberField
        form={form}
        name="density_kg_m3"
        unit="kgm3"
        label={t('vessel.form.density')}
        hint={t('vessel.form.densityHint')}
      />
    </Form>
  );
}
