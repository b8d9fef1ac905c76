import type { Api } from '@nightpin/shared/services/api.types';
import type { Outbox } from '../outbox/outbox';
import type { MemberRecord } from '../world/community/community.types';
import type { Store } from './store';

/** The methods of `Api` that would reach the server. */
export type CallName = Exclude<keyof Api, 'setToken' | 'getImageSource'>;

/** Synchronous implementations of calls. They throw `ApiError` to refuse. */
export type Handlers<Name extends CallName = CallName> = {
  [Key in Name]: (...args: Parameters<Api[Key]>) => Awaited<ReturnType<Api[Key]>>;
};

/** What the handler of one call receives. */
export interface CallContext {
  store: Store;
  outbox: Outbox;
  now: Date;
  token: string | null;
  /** Null for a guest, which includes a caller whose token is invalid. */
  viewer: MemberRecord | null;
}
