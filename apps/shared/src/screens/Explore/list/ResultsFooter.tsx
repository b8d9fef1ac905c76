import { memo } from 'react';
import { Column } from '../../../components/Column';
import { DataCredits } from '../../../components/DataCredits';
import { WholeAreaButton } from '../WholeAreaButton';

export const ResultsFooter = memo(function ResultsFooter() {
  return (
    <Column isPadded gap="lg">
      <WholeAreaButton variant="outlined" />
      <DataCredits />
    </Column>
  );
});
