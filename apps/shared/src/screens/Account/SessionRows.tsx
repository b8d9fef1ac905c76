import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { Confirmation } from '../../components/dialogs/Confirmation';
import { Dialog } from '../../components/dialogs/Dialog';
import { Divider } from '../../components/Divider';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAccount, signOut } from '../../store/session/session.thunks';
import { RowGroup } from './RowGroup';

export function SessionRows({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <RowGroup>
      <ActionRow
        isDestructive
        label={t('account.delete')}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <Divider />
      <ActionRow isDestructive label={t('account.signOut')} onPress={() => dispatch(signOut())} />
      {isConfirming && (
        <Dialog title={t('account.deleteQuestion')} onClose={closeDialog}>
          <Confirmation
            message={t('account.deleteWarning')}
            confirmLabel={t('common.delete')}
            thunk={deleteAccount(userId)}
            successMessage={t('account.deleted')}
            onClose={closeDialog}
          />
        </Dialog>
      )}
    </RowGroup>
  );
}
