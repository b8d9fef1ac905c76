import { SIGN_IN_CODE_LENGTH, type SignInAddress } from '@nightpin/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { TEXT_STYLES } from '../../constants/typography.constants';
import { useWrite } from '../../hooks/useWrite';
import { callApi } from '../../store/callApi';
import { signIn } from '../../store/session/session.thunks';
import { getAddressText } from './AddressStep';

const RESEND_DELAY_SECONDS = 30;

export function CodeStep({
  address,
  onChangeAddress,
}: {
  address: SignInAddress;
  onChangeAddress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const [code, setCode] = useState('');
  const [secondsToResend, setSecondsToResend] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (secondsToResend === 0) return;
    const timer = setTimeout(() => setSecondsToResend(secondsToResend - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsToResend]);

  // There is no `maxLength`, which would cut a pasted code that has a space in it.
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
      void write.run(signIn(address, digits));
    }
  }

  function resendCode(): void {
    setCode('');
    setSecondsToResend(RESEND_DELAY_SECONDS);
    void write.run(callApi(api => api.requestCode(address)));
  }

  return (
    <>
      <AppText>{t('signIn.codeSent', { address: getAddressText(address) })}</AppText>
      <TextField
        autoFocus
        label={t('signIn.code')}
        value={code}
        onChangeText={changeCode}
        error={write.errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[TEXT_STYLES.content.title, styles.code]}
      />
      <Button
        label={t('signIn.title')}
        isBusy={write.isBusy}
        disabled={write.isDisabled || code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => write.run(signIn(address, code))}
      />
      <Row spreads wraps>
        <Button
          variant="plain"
          label={
            secondsToResend > 0
              ? t('signIn.resendIn', { seconds: secondsToResend })
              : t('signIn.resend')
          }
          disabled={write.isDisabled || secondsToResend > 0}
          onPress={resendCode}
        />
        <Button variant="plain" label={t('signIn.changeAddress')} onPress={onChangeAddress} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 8, textAlign: 'center' } });
