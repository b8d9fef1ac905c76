import type { ReactNode } from 'react';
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
  useSideMap(undefined, record);
  return (
    <MembersOnly>
      {user => (
        <FormScreen>
          {record ? (
            <ReviewForm
              userId={user.id}
              target={route.params}
              targetName={record.name}
              savedReview={record.myReview?.authorId === user.id ? record.myReview : null}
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
