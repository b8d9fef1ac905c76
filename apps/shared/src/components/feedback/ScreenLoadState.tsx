import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { LoadState, type LoadStateProps } from './LoadState';

/** A `LoadState` that is a screen's whole content. It scrolls, so that large text cannot push its retry out of reach. */
export function ScreenLoadState(props: LoadStateProps): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      <LoadState {...props} />
    </ScrollView>
  );
}
