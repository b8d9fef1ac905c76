import { SIGN_IN_CODE_LENGTH } from '@nightpin/core';

export interface OutboxMessage {
  /** An email address or a phone number. */
  to: string;
  text: string;
  /** The sign-in code in `text`, if it has one. */
  code: string | null;
  sentAt: Date;
}

/** Keeps the mail and SMS that would have been sent. */
export interface Outbox {
  addMessage: (message: { to: string; text: string }) => void;
  /** Newest first. */
  listMessages: () => readonly OutboxMessage[];
  /** Throws if no code was sent to `address`. */
  getLatestCode: (address: string) => string;
  /** Returns a function that removes the listener. */
  subscribe: (listener: (message: OutboxMessage) => void) => () => void;
}

const MAX_MESSAGES = 50;
const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export function createOutbox(): Outbox {
  let messages: OutboxMessage[] = [];
  const listeners = new Set<(message: OutboxMessage) => void>();

  return {
    addMessage({ to, text }) {
      const message = { to, text, code: CODE_PATTERN.exec(text)?.[0] ?? null, sentAt: new Date() };
      messages = [message, ...messages].slice(0, MAX_MESSAGES);
      listeners.forEach(listener => listener(message));
    },
    listMessages: () => messages,
    getLatestCode(address) {
      const code = messages.find(message => message.to === address)?.code;
      if (!code) throw new Error(`The outbox has no sign-in code for ${address}`);
      return code;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
