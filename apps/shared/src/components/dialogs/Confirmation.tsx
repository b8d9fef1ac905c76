import type { ReactNode } from 'react';
import { useWrite, type WriteThunk } from '../../hooks/useWrite';
import { AppText } from '../AppText';
import { DialogActions } from './DialogActions';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  thunk: WriteThunk;
  onClose: () => void;
}

/** Dialog content that asks before a destructive write. */
export function Confirmation({
  message,
  confirmLabel,
  thunk,
  onClose,
}: ConfirmationProps): ReactNode {
  const write = useWrite();
  return (
    <>
      <AppText color="muted">{message}</AppText>
      <DialogActions
        isDestructive
        write={write}
        confirmLabel={confirmLabel}
        onConfirm={() => write.run(thunk, onClose)}
        onCancel={onClose}
      />
    </>
  );
}
