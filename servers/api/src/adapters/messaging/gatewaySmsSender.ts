import type { SmsSender } from './messaging.types';

const TIMEOUT_MS = 10_000;

class SmsGatewayError extends Error {
  readonly responseCode: number;

  constructor(responseCode: number) {
    super(`The SMS gateway answered with status ${responseCode}`);
    this.responseCode = responseCode;
  }
}

/** Speaks Kannel's `sendsms` interface: a GET of `gatewayUrl` with `to` and `text` added to its query. */
export function createGatewaySmsSender(gatewayUrl: string): SmsSender {
  return {
    async sendSms({ to, text }) {
      const url = new URL(gatewayUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      const response = await fetch(url, {
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new SmsGatewayError(response.status);
    },
  };
}
