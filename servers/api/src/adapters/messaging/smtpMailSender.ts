import { createTransport } from 'nodemailer';
import type { MailSender } from './messaging.types';

interface SmtpOptions {
  url: string;
  from: string;
}

const TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailSender({ url, from }: SmtpOptions): MailSender {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    // Postfix and Exim offer STARTTLS locally too, with a certificate that cannot name localhost.
    tls: { rejectUnauthorized: !LOOPBACK_HOSTS.includes(new URL(url).hostname) },
  });

  return {
    async sendMail(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
