import type { Api } from '../../services/api.types';
import { type ApiResult, callApi } from '../callApi';
import type { AppThunk } from '../store.types';
import { baseQueries } from './baseQueries';

/** Runs a write, and resolves once the content on screen has been reloaded to show it. */
export function changeContent<Data>(
  call: (api: Api) => Promise<Data>,
): AppThunk<Promise<ApiResult<Data>>> {
  return async dispatch => {
    const result = await dispatch(callApi(call));
    if (!result.error) {
      dispatch(baseQueries.util.invalidateTags(['Content']));
      await Promise.all(dispatch(baseQueries.util.getRunningQueriesThunk()));
    }
    return result;
  };
}
