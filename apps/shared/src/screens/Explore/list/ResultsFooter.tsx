import { memo, useDeferredValue } from 'react';
import { Column } from '../../../components/Column';
import { DataCredits } from '../../../components/DataCredits';
import { selectListedHotels } from '../../../store/explore/explore.selectors';
import { useAppSelector } from '../../../store/hooks';
import { WholeAreaButton } from '../WholeAreaButton';

export const ResultsFooter = memo(function ResultsFooter() {
  const hasRows = useAppSelector(state => selectListedHotels(state).length > 0);
  // Deferred like the rows, which would otherwise push it out of view.
  if (!useDeferredValue(hasRows)) return null;
  return (
    <Column isPadded gap="lg">
      <WholeAreaButton variant="outlined" />
      <DataCredits />
    </Column>
  );
});
