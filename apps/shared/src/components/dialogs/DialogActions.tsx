import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WriteState } from '../../hooks/useWrite';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../feedback/Notice';

interface DialogActionsProps {
  write: WriteState;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
}

/** Two equal buttons, under the write's error if it failed. */
export function DialogActions({
  write,
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive,
}: DialogActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {write.errorMessage !== null && <Notice message={write.errorMessage} />}
      <ButtonRow>
        <Button fills variant="outlined" label={t('common.cancel')} onPress={onCancel} />
        <Button
          fills
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={write.isBusy}
          disabled={write.isDisabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
}
