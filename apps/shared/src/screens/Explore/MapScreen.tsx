import type { ReactNode } from 'react';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useExploreUrl } from './hooks/useExploreUrl';
import { ResultsList } from './list/ResultsList';
import { ExploreMap } from './map/ExploreMap';

export function MapScreen(): ReactNode {
  useExploreUrl();
  // The wide layout already shows the map beside this pane.
  return useIsWideLayout() ? <ResultsList /> : <ExploreMap />;
}
