import type { SignInAddress, SignInChannel } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useWrite } from '../../hooks/useWrite';
import { callApi } from '../../store/callApi';

const INPUT_MODES = { email: 'email', phone: 'tel' } as const;

interface AddressStepProps {
  /** The channels that the server has. */
  channels: SignInChannel[];
  address: SignInAddress;
  onChange: (address: SignInAddress) => void;
  onCodeSent: () => void;
}

export function getAddressText(address: SignInAddress): string {
  return 'email' in address ? address.email : address.phone;
}

function createAddress(channel: SignInChannel, text: string): SignInAddress {
  return channel === 'email' ? { email: text.trim() } : { phone: text };
}

export function AddressStep({
  channels,
  address,
  onChange,
  onCodeSent,
}: AddressStepProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const channel = 'email' in address ? 'email' : 'phone';

  function requestCode(): void {
    void write.run(
      callApi(api => api.requestCode(address)),
      onCodeSent,
    );
  }

  return (
    <>
      {channels.length > 1 && (
        <UnderlineTabs
          tabs={channels.map(key => ({ key, label: t(`signIn.${key}.tab`) }))}
          selectedKey={channel}
          onSelect={key => onChange(createAddress(key, ''))}
        />
      )}
      <TextField
        key={channel}
        label={t(`signIn.${channel}.label`)}
        placeholder={t(`signIn.${channel}.placeholder`)}
        value={getAddressText(address)}
        onChangeText={text => onChange(createAddress(channel, text))}
        onSubmitEditing={requestCode}
        error={write.errorMessage}
        inputMode={INPUT_MODES[channel]}
        autoComplete={INPUT_MODES[channel]}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={t('signIn.sendCode')}
        isBusy={write.isBusy}
        disabled={write.isDisabled}
        onPress={requestCode}
      />
    </>
  );
}
