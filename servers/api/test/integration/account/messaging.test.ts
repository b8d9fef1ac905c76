import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createGatewaySmsSender } from '../../../src/adapters/messaging/gatewaySmsSender';
import { createSmtpMailSender } from '../../../src/adapters/messaging/smtpMailSender';

async function listenOnFreePort(server) {
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return listener.address().port;
}

describe('the SMTP sender', () => {
  const mail = { to: 'ada@example.com', subject: 'Your code', text: '123456 is your code.' };

  async function createSender(handlers) {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      ...handlers,
    });
    const url = `smtp://127.0.0.1:${await listenOnFreePort(server)}`;
    return createSmtpMailSender({ url, from: 'hello@nightpin.test' });
  }

  test('delivers the message to its recipient', async () => {
    const deliveries = [];
    const sender = await createSender({
      async onData(stream, { envelope }, acknowledge) {
        deliveries.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
        acknowledge();
      },
    });
    await sender.sendMail(mail);
    expect(deliveries).toEqual([{ to: mail.to, source: expect.stringContaining(mail.text) }]);
  });

  test("accepts a loopback server's self-signed certificate", async () => {
    const encryptedDeliveries = [];
    const sender = await createSender({
      disabledCommands: ['AUTH'],
      onData(stream, { secure }, acknowledge) {
        encryptedDeliveries.push(secure);
        stream.resume().on('end', acknowledge);
      },
    });
    await sender.sendMail(mail);
    expect(encryptedDeliveries).toEqual([true]);
  });

  test('rejects when the server refuses the recipient', async () => {
    const sender = await createSender({
      onRcptTo: (_address, _session, reply) => reply(new Error('No such mailbox')),
    });
    await expect(sender.sendMail(mail)).rejects.toMatchObject({ responseCode: 550 });
  });
});

describe('the SMS sender', () => {
  const sms = { to: '+447400123456', text: '123456 is your code.' };

  async function createSender(status, queries = []) {
    const server = createServer((request, response) => {
      queries.push(Object.fromEntries(new URL(request.url, 'http://localhost').searchParams));
      response.writeHead(status).end();
    });
    return createGatewaySmsSender(
      `http://127.0.0.1:${await listenOnFreePort(server)}/cgi-bin/sendsms?username=nightpin`,
    );
  }

  test("adds the number and the text to the gateway's query", async () => {
    const queries = [];
    const sender = await createSender(202, queries);
    await sender.sendSms(sms);
    expect(queries).toEqual([{ username: 'nightpin', ...sms }]);
  });

  test('rejects when the gateway refuses the message', async () => {
    const sender = await createSender(403);
    await expect(sender.sendSms(sms)).rejects.toMatchObject({ responseCode: 403 });
  });
});
