import type { ReactNode } from 'react';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useExploreAddress } from './hooks/useExploreAddress';
import { ResultsList } from './list/ResultsList';
import { ExploreMap } from './map/ExploreMap';

export function MapScreen(): ReactNode {
  useExploreAddress();
  // The wide layout already shows the map beside this pane.
  return useIsWideLayout() ? <ResultsList /> : <ExploreMap />;
}
