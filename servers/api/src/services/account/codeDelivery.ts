import { ApiError } from '@nightpin/core';
import type { Dependencies } from '../../dependencies';
import { CODE_LIFETIME_MINUTES } from './accountLimits';
import type { Address } from './address';

export type DeliveryDependencies = Pick<Dependencies, 'mailSender' | 'smsSender' | 'settings'>;

function formatMessage(code: string): string {
  return `${code} is your Nightpin sign-in code. It expires in ${CODE_LIFETIME_MINUTES} minutes.`;
}

/** Refuses an address that this server does not send to. */
export function getCodeSender(
  { mailSender, smsSender, settings }: DeliveryDependencies,
  address: Address,
): (code: string) => Promise<void> {
  if (address.channel === 'email') {
    return code =>
      mailSender.sendMail({
        to: address.value,
        subject: 'Your Nightpin sign-in code',
        text: `${formatMessage(code)}\n\nIf you did not ask for it, you can ignore this email.\n`,
      });
  }
  if (smsSender === null || !settings.SMS_COUNTRIES.includes(address.country)) {
    throw new ApiError('invalid_input', 'We cannot text this number. Please sign in by email.');
  }
  return code => smsSender.sendSms({ to: address.value, text: formatMessage(code) });
}
