import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useTextError } from '../../hooks/useTextError';
import { useWrite } from '../../hooks/useWrite';
import { changeProfile } from '../../store/session/session.thunks';

export function NameStep(): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const [displayName, setDisplayName] = useState('');
  const [showsError, setShowsError] = useState(false);
  const lengthError = useTextError('displayName', displayName);

  function saveName(): void {
    setShowsError(true);
    if (lengthError === null) void write.run(changeProfile(api => api.updateMe({ displayName })));
  }

  return (
    <>
      <AppText>{t('signIn.nameHint')}</AppText>
      <TextField
        autoFocus
        label={t('account.displayName')}
        countsAs="displayName"
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={saveName}
        error={write.errorMessage ?? (showsError ? lengthError : null)}
        autoComplete="name"
        enterKeyHint="done"
      />
      <Button
        label={t('common.continue')}
        isBusy={write.isBusy}
        disabled={write.isDisabled}
        onPress={saveName}
      />
    </>
  );
}
