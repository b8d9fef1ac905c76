import type { Session } from '@nightpin/core';
import type { Api, UploadOptions } from '@nightpin/shared/services/api.types';
import { createOutbox, type Outbox } from '../outbox/outbox';
import type { CallContext, CallName, Handlers } from './call.types';
import type { FakeWorld } from './fakeWorld.types';
import { requireRecord } from './guards';
import { createHandlers } from './handlers';
import { getImageUri } from './media';
import { DEFAULT_MODES, type Modes, simulateNetwork } from './network';
import { toUser } from './queries/members';
import { authenticateToken, startSession } from './sessions';
import { createStore } from './store';

export interface FakeBackend {
  /** Each `Api` holds its own token, as a separate device does. */
  createApi: () => Api;
  /** Signs a member in without a code. */
  createSession: (memberId: string) => Session;
  setModes: (changes: Partial<Modes>) => void;
  outbox: Outbox;
  /** Every call made so far, failed ones included. */
  calls: CallName[];
}

/** As over HTTP, the caller never shares an object with the store. */
function copyAsJson<Reply>(reply: Reply): Reply {
  return reply === undefined ? reply : JSON.parse(JSON.stringify(reply));
}

/** An in-memory backend. Lists that `world` leaves out start empty. */
export function createFakeBackend(
  world: Partial<FakeWorld>,
  getNow = (): Date => new Date(),
): FakeBackend {
  const store = createStore(world);
  const outbox = createOutbox();
  const calls: CallName[] = [];
  let modes = DEFAULT_MODES;

  function createContext(token: string | null): CallContext {
    const now = getNow();
    return { store, outbox, now, token, viewer: authenticateToken(store, token, now) };
  }

  function createApi(): Api {
    let currentToken: string | null = null;

    async function sendCall<Name extends CallName>(
      name: Name,
      args: Parameters<Api[Name]>,
      uploadOptions?: UploadOptions,
    ): Promise<Awaited<ReturnType<Api[Name]>>> {
      const token = currentToken;
      calls.push(name);
      await simulateNetwork(name, modes, uploadOptions);
      const handlers: Handlers<Name> = createHandlers(createContext(token));
      return copyAsJson(handlers[name](...args));
    }

    const callNames = Object.keys(createHandlers(createContext(null))) as CallName[];
    const methods = callNames.map(name => [
      name,
      (...args: Parameters<Api[CallName]>) => sendCall(name, args),
    ]);
    return {
      ...(Object.fromEntries(methods) as Pick<Api, CallName>),
      uploadPhoto: (fields, file, options) => sendCall('uploadPhoto', [fields, file], options),
      getImageSource: mediaPath => ({ uri: getImageUri(store, mediaPath) }),
      setToken(token) {
        currentToken = token;
      },
    };
  }

  return {
    createApi,
    createSession: memberId => ({
      user: toUser(store, requireRecord(store.members, memberId, 'member')),
      token: startSession(store, memberId, getNow()),
    }),
    setModes(changes) {
      modes = { ...modes, ...changes };
    },
    outbox,
    calls,
  };
}
