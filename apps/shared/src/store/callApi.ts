import { ApiError } from '@nightpin/core';
import type { Api } from '../services/api.types';
import { connectivityChanged } from './connectivity.slice';
import { selectUserId, sessionExpired } from './session/session.slice';
import type { AppThunk } from './store.types';

/** An `ApiError` as plain data, which Redux can hold. */
export type ApiFailure = Pick<ApiError, 'code' | 'message'>;

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };

export function isConnectionFailure({ code }: { code?: string }): boolean {
  return code === 'offline' || code === 'timeout';
}

/** Every backend call goes through here, so that each one updates connectivity and handles a 401. */
export function callApi<Data>(
  call: (api: Api) => Promise<Data>,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { api, platform }) => {
    const callerId = selectUserId(getState());
    try {
      const data = await call(api);
      dispatch(connectivityChanged({ isOffline: false }));
      return { data };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code !== 'cancelled') {
        dispatch(connectivityChanged({ isOffline: isConnectionFailure(error) }));
      }
      // A late 401 for an earlier account must not end the current session.
      if (
        error.code === 'unauthorized' &&
        callerId !== null &&
        callerId === selectUserId(getState())
      ) {
        api.setToken(null);
        dispatch(sessionExpired());
        await platform.tokenStorage.deleteToken().catch(platform.crashReporter.reportError);
      }
      return { error: { code: error.code, message: error.message } };
    }
  };
}
