import { createTransport } from 'nodemailer';
import type { MailSender } from './messaging.types';

interface SmtpOptions {
  url: string;
  from: string;
}

const TIMEOUT_MS = 10_000;

export function createSmtpMailSender({ url, from }: SmtpOptions): MailSender {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
