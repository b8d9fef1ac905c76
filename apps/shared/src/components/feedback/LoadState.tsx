import type { ReactNode } from 'react';
import { useInitialSideArea } from '../../hooks/useInitialSideArea';
import type { Failure } from '../../utils/failure.utils';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';

export interface LoadStateProps {
  error: Failure | undefined;
  onRetry: () => void;
}

/** The placeholder for content that has not loaded: skeleton rows, or the error with a retry. */
export function LoadState({ error, onRetry }: LoadStateProps): ReactNode {
  // A screen that failed to load has no map of its own.
  useInitialSideArea(error !== undefined);
  return error ? <ErrorState failure={error} onRetry={onRetry} /> : <SkeletonRows />;
}
