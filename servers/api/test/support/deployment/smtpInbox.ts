import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A loopback mail server that keeps the latest sign-in code of each recipient. */
export async function startSmtpInbox() {
  const codesByAddress = new Map();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const message = await text(stream);
      const [code] = /\b\d{6}\b/.exec(message.slice(message.indexOf('\r\n\r\n')));
      codesByAddress.set(session.envelope.rcptTo[0].address, code);
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    port: smtpServer.server.address().port,
    getCode: address => codesByAddress.get(address),
    close: () => smtpServer.close(),
  };
}
