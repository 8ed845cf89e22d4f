import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { Form } from '@/components/forms/Form';
import { TimeSpanFields } from '@/components/forms/TimeSpanFields';
import { Text } from '@/components/ui/Text';
import { useBunkerForm } from '@/hooks/bunkering/useBunkerForm';
import { useBunkerSessionMutation } from '@/hooks/bunkering/useBunkerSessionMutation';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { MS_PER_MINUTE } from '@/utils/time/instants';
import { toTimestampSpan } from '@/utils/time/timeSpan';
import { formatTimeZoneName } from '@/utils/time/timeZones';
import { CollapsedNoteFields } from './CollapsedNoteFields';
import { DeclarationFields } from './DeclarationFields';
import { DeclarationPreview } from './DeclarationPreview';
import { getVesselDefaults } from './defaultValues';
import { PortField } from './PortField';
import { TanksField } from './TanksField';

type PastSessionFormProps = { vessel: Schema<'Dashboard'> };

export function PastSessionForm({ vessel }: PastSessionFormProps): ReactNode {
  const { t } = useTranslation();
  const { stockUnit, timeZone, toWallClock, toTimestamp } = useFormatter();
  const today = toWallClock(useCurrentTime(MS_PER_MINUTE)).date;
  const recordSession = useBunkerSessionMutation((api, body: Schema<'PastBunkerSession'>) =>
    api.POST('/vessels/{id}/bunker-sessions/past', { ...withId(vessel.id), body }),
  );
  const form = useBunkerForm({
    defaultValues: { ...getVesselDefaults(vessel, stockUnit), start_date: today, end_date: today },
    requiresPeriod: true,
    async onSubmit({ tankIds, declaration, note, period }) {
      const { id } = await recordSession.mutateAsync({
        ...declaration,
        ...note,
        tank_ids: tankIds,
        ...toTimestampSpan(period, toTimestamp),
      });
      router.replace(`/bunker-sessions/${id}`);
    },
  });

  // The period is next to the submit button, because an error cannot move the focus to a picker.
  return (
    <Form form={form} submitLabel={t('bunkering.past.submit')}>
      <TanksField form={form} tanks={vessel.tanks} />
      <PortField form={form} vesselId={vessel.id} />
      <DeclarationFields form={form} fuelType={vessel.fuel_type} />
      <DeclarationPreview form={form} vesselId={vessel.id} />
      <CollapsedNoteFields form={form} />
      <Text color="muted">
        {t('bunkering.past.hint', { timeZone: formatTimeZoneName(timeZone) })}
      </Text>
      <TimeSpanFields form={form} maximumDate={today} />
    </Form>
  );
}
