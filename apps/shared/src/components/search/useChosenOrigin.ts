import type { Position, Suggestion } from '@nightpin/core';
import { useEffect, useState } from 'react';
import { useExplainLocationFailure } from '../../hooks/useExplainLocationFailure';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  locateUser,
  refreshLocation,
  selectLocationStatus,
  selectUserPosition,
} from '../../store/location.slice';

export interface ChosenOrigin {
  /** Null while the user has to pick one. */
  position: Position | null;
  /** Null for the user's own position. */
  name: string | null;
  isLocating: boolean;
  startPicking: () => void;
  pickSuggestion: (suggestion: Suggestion) => void;
  pickUserPosition: () => Promise<void>;
}

/** Where deals or directions start: the user's position, unless they pick a place or it is unknown. */
export function useChosenOrigin(): ChosenOrigin {
  const dispatch = useAppDispatch();
  const explainFailure = useExplainLocationFailure();
  const userPosition = useAppSelector(selectUserPosition);
  const isLocating = useAppSelector(selectLocationStatus) === 'locating';
  const [suggestion, setSuggestion] = useState<Suggestion | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  useEffect(() => dispatch(refreshLocation()), [dispatch]);

  function finishPicking(picked: Suggestion | null): void {
    setSuggestion(picked);
    setIsPicking(false);
  }

  return {
    position: isPicking ? null : (suggestion ?? userPosition),
    name: suggestion?.name ?? null,
    isLocating,
    startPicking: () => setIsPicking(true),
    pickSuggestion: finishPicking,
    async pickUserPosition() {
      const location = await dispatch(locateUser());
      if (location.status === 'granted') finishPicking(null);
      else explainFailure(location);
    },
  };
}
