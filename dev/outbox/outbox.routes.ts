import { BlockList, isIPv6 } from 'node:net';
import type { App } from '@nightpin/api/routes/routes.types';
import { ApiError } from '@nightpin/core';
import escapeHtml from 'escape-html';
import type { FastifyRequest } from 'fastify';
import { SAMPLE_MEMBER, SAMPLE_MODERATOR } from '../world/community/members';
import type { Outbox, OutboxMessage } from './outbox';

export const OUTBOX_PATH = '/outbox';

const LOOPBACK_ADDRESSES = new BlockList();
LOOPBACK_ADDRESSES.addSubnet('127.0.0.0', 8);
LOOPBACK_ADDRESSES.addAddress('::1', 'ipv6');

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere }
  article { border-top: 1px solid #8885; padding: 1rem 0 }
  header { display: flex; justify-content: space-between; gap: 1rem }
  code { font-size: 2rem; font-weight: 700; letter-spacing: 0.15em; user-select: all }
  article p { margin: 0; white-space: pre-line; font-size: 0.875rem }`;

function renderMessage({ to, text, code, sentAt }: OutboxMessage): string {
  return `<article>
    <header><strong>${escapeHtml(to)}</strong><time>${sentAt.toLocaleTimeString()}</time></header>
    <code>${code ?? ''}</code>
    <p>${escapeHtml(text)}</p>
  </article>`;
}

function renderPage(messages: readonly OutboxMessage[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="refresh" content="5">
    <title>Nightpin outbox</title>
    <style>${STYLES}</style>
    <main>
      <h1>Outbox</h1>
      <p>The development server delivers mail and SMS here. Sign in as ${SAMPLE_MEMBER.address},
        as ${SAMPLE_MODERATOR.address}, or with any other address to create an account.</p>
      ${messages.map(renderMessage).join('') || '<article>No messages yet.</article>'}
    </main>`;
}

/** The API listens on all interfaces, and the outbox holds every account's sign-in code. */
async function requireLoopbackClient({ ip }: FastifyRequest): Promise<void> {
  if (!LOOPBACK_ADDRESSES.check(ip, isIPv6(ip) ? 'ipv6' : 'ipv4')) {
    throw new ApiError('forbidden', 'The outbox answers only loopback clients. Use localhost.');
  }
}

export function registerOutboxRoutes(app: App, outbox: Outbox): void {
  const options = { schema: { hide: true }, onRequest: requireLoopbackClient };
  app.get(OUTBOX_PATH, options, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderPage(outbox.listMessages())),
  );
  app.get(`${OUTBOX_PATH}.json`, options, () => outbox.listMessages());
}
