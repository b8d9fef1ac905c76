import type { ReactNode } from 'react';
import { useExploreUrl } from './hooks/useExploreUrl';
import { ResultsList } from './list/ResultsList';

export function ListScreen(): ReactNode {
  useExploreUrl();
  return <ResultsList />;
}
