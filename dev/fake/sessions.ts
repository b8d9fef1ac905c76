import { SESSION_IDLE_TIMEOUT_MS } from '@nightpin/api/services/account/accountLimits';
import { addMilliseconds } from '@nightpin/core';
import type { MemberRecord } from '../world/community/community.types';
import type { Store } from './store';

export function startSession(store: Store, userId: string, now: Date): string {
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  store.sessions.set(token, { userId, expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS) });
  return token;
}

/** Returns null for an unknown or expired token, and extends the session of a valid one. */
export function authenticateToken(
  store: Store,
  token: string | null,
  now: Date,
): MemberRecord | null {
  const session = token === null ? undefined : store.sessions.get(token);
  if (!session || session.expiresAt <= now) return null;
  session.expiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  return store.members.find(member => member.id === session.userId) ?? null;
}
