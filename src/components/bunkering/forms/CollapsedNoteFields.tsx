import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { BunkerForm } from '@/hooks/bunkering/useBunkerForm';
import { NoteFields } from './NoteFields';

type CollapsedNoteFieldsProps = { form: BunkerForm };

/** A button that expands into the optional fields. They expand by themselves if they hold input. */
export function CollapsedNoteFields({ form }: CollapsedNoteFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [unit, density, temperature] = useWatch({
    control: form.control,
    name: ['unit', 'density_15c_kg_m3', 'fuel_temp_c'],
  });
  const hasInput = unit === 'm3' && (density !== '' || temperature !== '');
  if (hasInput && !isExpanded) setIsExpanded(true);

  if (isExpanded) return <NoteFields form={form} />;
  return (
    <Button
      label={t('bunkering.form.addNote')}
      variant="plain"
      icon={Plus}
      onPress={() => setIsExpanded(true)}
    />
  );
}
