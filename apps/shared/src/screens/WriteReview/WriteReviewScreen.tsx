import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { LoadState } from '../../components/feedback/LoadState';
import { FormScreen } from '../../components/FormScreen';
import { useSideMap } from '../../components/map/useSideMap';
import { MembersOnly } from '../../components/MembersOnly';
import { useTargetRecord } from '../../hooks/useTargetRecord';
import type { RootScreenProps } from '../../navigation/navigation.types';
import { ReviewForm } from './ReviewForm';

export function WriteReviewScreen({
  route,
  navigation,
}: RootScreenProps<'WriteReview'>): ReactNode {
  const { currentData: record, error, refetch } = useTargetRecord(route.params);
  const scrollView = useRef<ScrollView>(null);
  useSideMap(undefined, record);
  return (
    <MembersOnly>
      {user => (
        <FormScreen ref={scrollView}>
          {record ? (
            <ReviewForm
              userId={user.id}
              target={route.params}
              targetName={record.name}
              savedReview={record.myReview?.authorId === user.id ? record.myReview : null}
              scrollToTop={() => scrollView.current?.scrollTo({ y: 0, animated: false })}
              onSubmitted={navigation.goBack}
            />
          ) : (
            <LoadState error={error} onRetry={refetch} />
          )}
        </FormScreen>
      )}
    </MembersOnly>
  );
}
