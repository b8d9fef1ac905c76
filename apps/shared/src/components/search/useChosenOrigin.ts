import { getDistanceMetres, type Position, type Suggestion } from '@nightpin/core';
import { useRef, useState } from 'react';
import { useExplainLocationFailure } from '../../hooks/useExplainLocationFailure';
import { useLocationRefresh } from '../../hooks/useLocationRefresh';
import { suggestionChosen } from '../../store/explore/recentSearches.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { locateUser, selectLocationStatus, selectUserPosition } from '../../store/location.slice';

/** A user who is farther than this from the destination is planning from home. */
const MAX_DEFAULT_DISTANCE_METRES = 500_000;

export interface ChosenOrigin {
  /** Null while the user has to pick one. */
  position: Position | null;
  /** Null for the user's own position. */
  name: string | null;
  isLocating: boolean;
  /** The first fix is still to come, and may make picking unnecessary. */
  isAwaitingFix: boolean;
  startPicking: () => void;
  /** Null unless there is an earlier origin to return to. */
  cancelPicking: (() => void) | null;
  pickSuggestion: (suggestion: Suggestion) => void;
  pickUserPosition: () => Promise<void>;
}

/** Where deals or directions start: the user's position, unless they pick a place, or it is unknown or far from `destination`. */
export function useChosenOrigin(destination?: Position): ChosenOrigin {
  const dispatch = useAppDispatch();
  const explainFailure = useExplainLocationFailure();
  const userPosition = useAppSelector(selectUserPosition);
  const status = useAppSelector(selectLocationStatus);
  // Null is the user's own position, picked explicitly.
  const [suggestion, setSuggestion] = useState<Suggestion | null>();
  const [isPicking, setIsPicking] = useState(false);
  // True from "Use my location" until the user picks something else or cancels.
  const isFixRequestedRef = useRef(false);

  useLocationRefresh();

  function stopPicking(): void {
    isFixRequestedRef.current = false;
    setIsPicking(false);
  }

  function finishPicking(picked: Suggestion | null): void {
    if (picked) dispatch(suggestionChosen(picked));
    setSuggestion(picked);
    stopPicking();
  }

  const isUserFarAway =
    destination &&
    userPosition &&
    getDistanceMetres(userPosition, destination) > MAX_DEFAULT_DISTANCE_METRES;
  const origin = suggestion === undefined && isUserFarAway ? null : (suggestion ?? userPosition);
  const isFixPending = userPosition === null && (status === 'unknown' || status === 'locating');

  return {
    position: isPicking ? null : origin,
    name: suggestion?.name ?? null,
    isLocating: status === 'locating',
    isAwaitingFix: isFixPending && !isPicking,
    startPicking: () => setIsPicking(true),
    cancelPicking: origin && stopPicking,
    pickSuggestion: finishPicking,
    async pickUserPosition() {
      setIsPicking(true);
      isFixRequestedRef.current = true;
      const location = await dispatch(locateUser());
      if (!isFixRequestedRef.current) return;
      if (location.status === 'granted') finishPicking(null);
      else explainFailure(location);
    },
  };
}
