import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { withId } from '@/api/client';
import inputLimits from '@/api/inputLimits.json';
import type { RequestBody, Schema } from '@/api/types';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { playSuccessHaptic } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';
import { DeviceKeySheet } from './DeviceKeySheet';

type DeviceFormProps = { vessel: Schema<'Dashboard'> };

export function DeviceForm({ vessel }: DeviceFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const registerDevice = useApiMutation((api, body: RequestBody<'registerDevice'>) =>
    api.POST('/vessels/{id}/devices', { ...withId(vessel.id), body }),
  );
  const form = useValidatedForm({
    schema: z.object({ serial: fields.text(inputLimits.registerDevice.serial) }),
    defaultValues: { serial: '' },
    async onSubmit(values) {
      await registerDevice.mutateAsync(values);
      playSuccessHaptic();
    },
  });

  return (
    <Form form={form} submitLabel={t('equipment.device.createKey')}>
      <TextField
        form={form}
        name="serial"
        label={t('equipment.device.serial')}
        hint={t('equipment.device.serialHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {registerDevice.data && (
        <DeviceKeySheet vessel={vessel} device={registerDevice.data} onClose={goBack} />
      )}
    </Form>
  );
}
