import type { User } from '@nightpin/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Dialog } from '../../components/dialogs/Dialog';
import { TextEditor } from '../../components/dialogs/TextEditor';
import { Notice } from '../../components/feedback/Notice';
import { IconButton } from '../../components/IconButton';
import { NameText } from '../../components/NameText';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { Row } from '../../components/Row';
import { SPACING } from '../../constants/layout.constants';
import { createTextColumnStyle } from '../../constants/typography.constants';
import { useWrite } from '../../hooks/useWrite';
import { changeProfile } from '../../store/session/session.thunks';
import { formatDate } from '../../utils/format.utils';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const { pickPhoto, isPreparing, problemNotice } = usePhotoPicker();
  const [isRenaming, setIsRenaming] = useState(false);
  const stopRenaming = (): void => setIsRenaming(false);

  async function changeAvatar(): Promise<void> {
    const photo = await pickPhoto('library');
    if (photo) await write.run(changeProfile(api => api.uploadAvatar(photo.file)));
  }

  return (
    <Card>
      <Row wraps gap="md">
        <Avatar author={user} size={64} />
        <Row gap="xs" style={styles.name}>
          <Column fills>
            <NameText variant="title" headingLevel={2}>
              {user.displayName}
            </NameText>
            <AppText variant="meta" color="muted">
              {t(`account.since.${user.role}`, { date: formatDate(user.createdAt) })}
            </AppText>
          </Column>
          <IconButton
            icon="edit"
            label={t('account.changeName')}
            disabled={write.isDisabled}
            onPress={() => setIsRenaming(true)}
          />
        </Row>
      </Row>
      <ButtonRow>
        <Button
          fills
          variant="outlined"
          label={t('account.changeAvatar')}
          isBusy={isPreparing || write.isBusy}
          disabled={write.isDisabled}
          onPress={changeAvatar}
        />
        {user.avatarUrl !== null && (
          <Button
            fills
            variant="outlined"
            label={t('account.removeAvatar')}
            disabled={write.isDisabled}
            onPress={() => write.run(changeProfile(api => api.deleteAvatar()))}
          />
        )}
      </ButtonRow>
      {problemNotice && <Notice {...problemNotice} />}
      {write.errorMessage !== null && <Notice message={write.errorMessage} />}
      {user.suspended && <Notice tone="warning" icon="block" message={t('account.suspended')} />}
      {isRenaming && (
        <Dialog title={t('account.changeName')} closesOnBackdrop={false} onClose={stopRenaming}>
          <TextEditor
            field="displayName"
            label={t('account.displayName')}
            initialText={user.displayName}
            createThunk={displayName => changeProfile(api => api.updateMe({ displayName }))}
            onClose={stopRenaming}
          />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // With large text, the name wraps below the avatar.
  name: { ...createTextColumnStyle(170), marginRight: -SPACING.sm },
});
