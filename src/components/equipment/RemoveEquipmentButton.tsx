import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withId } from '@/api/client';
import { DestructiveButton } from '@/components/ui/DestructiveButton';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

type RemoveEquipmentButtonProps = {
  kind: 'tank' | 'engine';
  equipment: { id: string; name: string };
  /** Runs before the screen closes. */
  onRemoved: () => void;
};

export function RemoveEquipmentButton({
  kind,
  equipment: { id, name },
  onRemoved,
}: RemoveEquipmentButtonProps): ReactNode {
  const { t } = useTranslation();
  const removeEquipment = useApiMutation((api) => api.DELETE(`/${kind}s/{id}`, withId(id)), {
    refetchType: 'none',
  });

  async function confirmRemoval(): Promise<void> {
    await removeEquipment.mutateAsync();
    showSuccessToast(t('equipment.removed', { name }));
    onRemoved();
    goBack();
  }

  return (
    <DestructiveButton
      label={t(`equipment.${kind}.remove`)}
      title={t('equipment.removeTitle', { name })}
      message={t(`equipment.${kind}.removeMessage`)}
      onConfirm={confirmRemoval}
    />
  );
}
