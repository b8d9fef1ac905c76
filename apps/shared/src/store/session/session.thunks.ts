import type { SignInAddress, User } from '@nightpin/core';
import type { Api } from '../../services/api.types';
import { type ApiResult, callApi } from '../callApi';
import { favouriteQueueDiscarded } from '../favourites/favourites.slice';
import { baseQueries, QUERY_TAGS } from '../queries/baseQueries';
import { changeContent } from '../queries/changeContent';
import type { AppThunk } from '../store.types';
import { profileLoaded, selectUserId, sessionExpired, signedIn, signedOut } from './session.slice';

/** Gives the `Api` the stored user's token. The iOS Keychain outlives an uninstall, so a token alone is no session. */
export function restoreToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, platform }) => {
    api.setToken(null);
    if (selectUserId(getState()) === null) return;
    const token = await platform.tokenStorage.readToken().catch((error: unknown) => {
      platform.crashReporter.reportError(error);
      return null;
    });
    api.setToken(token);
    if (token === null) dispatch(sessionExpired());
  };
}

/** If `token` cannot be stored, the session lasts until the app closes. */
function storeToken(token: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { platform: { tokenStorage, crashReporter } }) => {
    try {
      await tokenStorage.writeToken(token);
    } catch (error) {
      crashReporter.reportError(error);
      // The next start would otherwise restore an earlier account's token.
      await tokenStorage.deleteToken().catch(crashReporter.reportError);
    }
  };
}

export function signIn(address: SignInAddress, code: string): AppThunk<Promise<ApiResult<User>>> {
  return async (dispatch, _getState, { api }) => {
    const { data: session, error } = await dispatch(
      callApi(() => api.createSession(address, code)),
    );
    if (error) return { error };
    await dispatch(storeToken(session.token));
    api.setToken(session.token);
    dispatch(signedIn(session.user));
    dispatch(baseQueries.util.invalidateTags([...QUERY_TAGS]));
    return { data: session.user };
  };
}

function clearAccountData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, platform }) => {
    api.setToken(null);
    dispatch(signedOut());
    dispatch(baseQueries.util.resetApiState());
    await platform.tokenStorage.deleteToken().catch(platform.crashReporter.reportError);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { api }) => {
    // Not awaited: the device signs out at once, online or not.
    void dispatch(callApi(() => api.deleteSession()));
    return dispatch(clearAccountData());
  };
}

export function deleteAccount(userId: string): AppThunk<Promise<ApiResult<void>>> {
  return async dispatch => {
    const result = await dispatch(callApi(api => api.deleteMe()));
    if (!result.error) {
      dispatch(favouriteQueueDiscarded({ userId }));
      await dispatch(clearAccountData());
    }
    return result;
  };
}

export function refreshProfile(): AppThunk<Promise<void>> {
  return async dispatch => {
    const { data: user } = await dispatch(callApi(api => api.getMe()));
    if (user) dispatch(profileLoaded(user));
  };
}

/** Runs a call that changes the profile, then reloads the content that shows its name and avatar. */
export function changeProfile(
  call: (api: Api) => Promise<User>,
): AppThunk<Promise<ApiResult<User>>> {
  return async dispatch => {
    const result = await dispatch(changeContent(call));
    if (!result.error) dispatch(profileLoaded(result.data));
    return result;
  };
}
