import { useState, type ComponentProps, type ReactElement } from 'react';
import { ConfirmDialog } from './dialog';

type Confirmation = Omit<ComponentProps<typeof ConfirmDialog>, 'onDismiss'>;

/** Returns a function that opens a confirmation dialog, and the element that the caller renders. */
export function useConfirmation(): {
  requestConfirmation: (confirmation: Confirmation) => void;
  confirmationDialog: ReactElement | null;
} {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function handleConfirm(): void {
    setConfirmation(null);
    confirmation?.onConfirm();
  }

  return {
    requestConfirmation: setConfirmation,
    confirmationDialog: confirmation && (
      <ConfirmDialog
        {...confirmation}
        onConfirm={handleConfirm}
        onDismiss={() => setConfirmation(null)}
      />
    ),
  };
}
