import type { ReactNode } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useWrite, type WriteThunk } from '../../hooks/useWrite';
import { AppText } from '../AppText';
import { DialogActions } from './DialogActions';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  thunk: WriteThunk;
  /** For a write whose result the screen does not show. */
  successMessage?: string;
  onClose: () => void;
}

/** Dialog content that asks before a destructive write. */
export function Confirmation({
  message,
  confirmLabel,
  thunk,
  successMessage,
  onClose,
}: ConfirmationProps): ReactNode {
  const write = useWrite();
  const showToast = useToast();

  function handleSuccess(): void {
    if (successMessage !== undefined) showToast({ message: successMessage });
    onClose();
  }

  return (
    <>
      <AppText color="muted">{message}</AppText>
      <DialogActions
        isDestructive
        write={write}
        confirmLabel={confirmLabel}
        onConfirm={() => write.run(thunk, handleSuccess)}
        onCancel={onClose}
      />
    </>
  );
}
