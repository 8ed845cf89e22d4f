import type { ReactNode } from 'react';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

type DestructiveButtonProps = {
  label: string;
  /** The confirmation's question and consequence. */
  title: string;
  message: string;
  cancelLabel?: string;
  onConfirm: () => Promise<unknown>;
};

/** A button that asks before it deletes, removes or revokes something on the server. */
export function DestructiveButton({ label, ...confirmation }: DestructiveButtonProps): ReactNode {
  const confirmSheet = useDisclosure();
  return (
    <>
      <Button
        label={label}
        variant="plainDestructive"
        requiresConnection
        onPress={confirmSheet.open}
      />
      {confirmSheet.isOpen && (
        <ConfirmSheet {...confirmation} confirmLabel={label} onClose={confirmSheet.close} />
      )}
    </>
  );
}
