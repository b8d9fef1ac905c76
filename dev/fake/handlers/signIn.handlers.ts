import {
  CODE_LIFETIME_MINUTES,
  CODES_PER_ADDRESS,
  MAX_CODE_ATTEMPTS,
} from '@nightpin/api/services/account/accountLimits';
import { parseAddress } from '@nightpin/api/services/account/address';
import { addMilliseconds, ApiError, MINUTE_MS, SIGN_IN_CODE_LENGTH } from '@nightpin/core';
import type { MemberRecord } from '../../world/community/community.types';
import type { CallContext, Handlers } from '../call.types';
import { buildMember } from '../factories';
import { consumeQuota, requireMember } from '../guards';
import { toUser } from '../queries/members';
import { startSession } from '../sessions';
import { generateId } from '../store';

function generateCode(): string {
  return String(Math.floor(Math.random() * 10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

function redeemCode({ store, now }: CallContext, address: string, code: string): void {
  const sent = store.signInCodes.get(address);
  if (sent) sent.attemptCount += 1;
  if (sent?.code !== code || sent.attemptCount > MAX_CODE_ATTEMPTS || sent.expiresAt <= now) {
    throw new ApiError(
      'invalid_input',
      'That code is wrong or has expired. Check it or ask for a new one.',
    );
  }
  store.signInCodes.delete(address);
}

function findOrCreateMember({ store, now }: CallContext, address: string): MemberRecord {
  const existingMember = store.members.find(member => member.address === address);
  if (existingMember) return existingMember;
  const member = buildMember({ id: generateId(store), address, displayName: null, createdAt: now });
  store.members.push(member);
  const suspension = store.suspendedAddresses.get(address);
  if (suspension && suspension.expiresAt > now) store.suspensionTimes.set(member.id, now);
  store.suspendedAddresses.delete(address);
  return member;
}

export function createSignInHandlers(
  context: CallContext,
): Handlers<'requestCode' | 'createSession' | 'deleteSession'> {
  const { store, outbox, now, token } = context;
  return {
    requestCode(fields) {
      const address = parseAddress(fields).value;
      consumeQuota(context, `codes/${address}`, CODES_PER_ADDRESS);
      const code = generateCode();
      const expiresAt = addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS);
      store.signInCodes.set(address, { code, attemptCount: 0, expiresAt });
      outbox.addMessage({ to: address, text: `${code} is your Nightpin sign-in code.` });
    },

    createSession(fields, code) {
      const address = parseAddress(fields).value;
      redeemCode(context, address, code.replace(/\s/g, ''));
      const member = findOrCreateMember(context, address);
      return { token: startSession(store, member.id, now), user: toUser(store, member) };
    },

    deleteSession() {
      requireMember(context);
      if (token !== null) store.sessions.delete(token);
    },
  };
}
