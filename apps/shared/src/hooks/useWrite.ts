import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure, ApiResult } from '../store/callApi';
import { selectIsOffline } from '../store/connectivity.slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { AppThunk } from '../store/store.types';
import { describeFailure } from '../utils/failure.utils';

export type WriteThunk = AppThunk<Promise<ApiResult<unknown>>>;

export interface WriteState {
  run: (thunk: WriteThunk, onSuccess?: () => void) => Promise<void>;
  isBusy: boolean;
  /** Writes are disabled while offline. */
  isDisabled: boolean;
  errorMessage: string | null;
}

/** Tracks one control's write to the backend. */
export function useWrite(): WriteState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDisabled = useAppSelector(selectIsOffline);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  async function runWrite(thunk: WriteThunk, onSuccess?: () => void): Promise<void> {
    setIsBusy(true);
    setFailure(null);
    const { error } = await dispatch(thunk).finally(() => setIsBusy(false));
    if (!error) onSuccess?.();
    else if (error.code !== 'cancelled') setFailure(error);
  }

  return {
    run: runWrite,
    isBusy,
    isDisabled,
    errorMessage: failure && describeFailure(failure, t),
  };
}
