import type { Api } from '../../services/api.types';
import { type ApiResult, callApi } from '../callApi';
import type { AppThunk } from '../store.types';
import { baseQueries } from './baseQueries';

/** Resolves once the content on screen has been reloaded. */
export function reloadContent(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(baseQueries.util.invalidateTags(['Content']));
    // RTK Query starts the reloads only after every query that is in flight has settled.
    let runningQueries = dispatch(baseQueries.util.getRunningQueriesThunk());
    while (runningQueries.length > 0) {
      await Promise.all(runningQueries);
      runningQueries = dispatch(baseQueries.util.getRunningQueriesThunk());
    }
  };
}

/** Runs a write, and resolves once the content on screen has been reloaded to show it. */
export function changeContent<Data>(
  call: (api: Api) => Promise<Data>,
): AppThunk<Promise<ApiResult<Data>>> {
  return async dispatch => {
    const result = await dispatch(callApi(call));
    if (!result.error) await dispatch(reloadContent());
    return result;
  };
}
