import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { ChipRow } from '@/components/ui/ChipRow';
import type { BunkerForm } from '@/hooks/bunkering/useBunkerForm';
import { useBunkerSessions } from '@/hooks/bunkering/useBunkerSessions';

const MAX_RECENT_PORT_COUNT = 5;

type PortFieldProps = { form: BunkerForm; vesselId: string };

/** The port's name, with the vessel's recent ports as chips that fill it in. */
export function PortField({ form, vesselId }: PortFieldProps): ReactNode {
  const { t } = useTranslation();
  const [port, unit] = useWatch({ control: form.control, name: ['port', 'unit'] });
  const recentSessions = useBunkerSessions(vesselId).data?.pages[0]?.items ?? [];
  const recentPorts = [...new Set(recentSessions.map((session) => session.port))];

  return (
    <View className="gap-2">
      <TextField
        form={form}
        name="port"
        label={t('bunkering.note.port')}
        autoCapitalize="words"
        autoCorrect={false}
        nextField={`declared_${unit}`}
      />
      {recentPorts.length > 0 && (
        <View className="-mx-4">
          <ChipRow
            options={recentPorts
              .slice(0, MAX_RECENT_PORT_COUNT)
              .map((value) => ({ value, label: value }))}
            selectedValue={port}
            onSelect={(value) =>
              form.setValue('port', value, { shouldDirty: true, shouldValidate: true })
            }
          />
        </View>
      )}
    </View>
  );
}
