import type { ReactNode } from 'react';
import { useExploreAddress } from './hooks/useExploreAddress';
import { ResultsList } from './list/ResultsList';

export function ListScreen(): ReactNode {
  useExploreAddress();
  return <ResultsList />;
}
