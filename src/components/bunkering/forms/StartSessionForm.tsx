import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { Form } from '@/components/forms/Form';
import { useBunkerForm } from '@/hooks/bunkering/useBunkerForm';
import { useBunkerSessionMutation } from '@/hooks/bunkering/useBunkerSessionMutation';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { CollapsedNoteFields } from './CollapsedNoteFields';
import { DeclarationFields } from './DeclarationFields';
import { DeclarationPreview } from './DeclarationPreview';
import { getVesselDefaults } from './defaultValues';
import { PortField } from './PortField';
import { TankFreeSpace } from './TankFreeSpace';
import { TanksField } from './TanksField';

type StartSessionFormProps = { vessel: Schema<'Dashboard'> };

export function StartSessionForm({ vessel }: StartSessionFormProps): ReactNode {
  const { t } = useTranslation();
  const { stockUnit } = useFormatter();
  const startSession = useBunkerSessionMutation((api, body: Schema<'NewBunkerSession'>) =>
    api.POST('/vessels/{id}/bunker-sessions', { ...withId(vessel.id), body }),
  );
  const form = useBunkerForm({
    defaultValues: getVesselDefaults(vessel, stockUnit),
    async onSubmit({ tankIds, declaration, note }) {
      const { id } = await startSession.mutateAsync({ tank_ids: tankIds, ...declaration, ...note });
      router.replace(`/bunker-sessions/${id}`);
    },
  });
  const selectedTankIds = useWatch({ control: form.control, name: 'tank_ids' });

  return (
    <Form form={form} submitLabel={t('bunkering.start')}>
      <TanksField
        form={form}
        tanks={vessel.tanks}
        renderDetails={(tank) => <TankFreeSpace vessel={vessel} tank={tank} />}
      />
      <PortField form={form} vesselId={vessel.id} />
      <DeclarationFields form={form} fuelType={vessel.fuel_type} />
      <DeclarationPreview form={form} vesselId={vessel.id} tankIds={selectedTankIds} />
      <CollapsedNoteFields form={form} />
    </Form>
  );
}
