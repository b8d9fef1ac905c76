import type { ContentItem } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { useContentActions } from '../../components/community/actions/useContentActions';
import { getContentKey, toContentEntry } from '../../components/community/contentEntry';
import { ContentItemView } from '../../components/community/ContentItemView';
import { UnsentReviewCard } from '../../components/detail/UnsentReviewCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MembersOnly } from '../../components/MembersOnly';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/layout.constants';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useShareLink } from '../../hooks/useShareLink';
import { useAppSelector } from '../../store/hooks';
import { useListMyContentInfiniteQuery } from '../../store/queries/community.queries';
import { selectUnsentReview } from '../../store/reviews/review.selectors';

function MyContentRow({ item }: { item: ContentItem }): ReactNode {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const entry = toContentEntry(item);
  const { actions, dialog } = useContentActions(entry);
  const { name, ...target } = item.target;
  const unsentEdit = useAppSelector(state =>
    item.itemType === 'review' ? selectUnsentReview(state, target) : null,
  );
  const canShare = item.itemType !== 'comment' && entry.content.status === 'published';
  const shareMessage =
    item.itemType === 'review'
      ? t('share.myReview', { name, rating: item.review.rating })
      : t('share.myPhoto', { name });

  return (
    <Column testID="my-content" gap="xs" style={styles.row}>
      <ContentItemView item={item} />
      {unsentEdit && <UnsentReviewCard target={target} unsentReview={unsentEdit} />}
      <Row wraps gap="xl">
        {actions.map(action => (
          <Button key={action.label} variant="plain" {...action} />
        ))}
        {canShare && (
          <Button
            variant="plain"
            icon="share"
            label={t('share.action')}
            onPress={() => shareLink(item.target, shareMessage)}
          />
        )}
      </Row>
      {dialog}
    </Column>
  );
}

function MyContentList({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const content = usePagedItems(useListMyContentInfiniteQuery({ userId }));
  return (
    <Screen>
      <PagedList
        paged={content}
        keyExtractor={getContentKey}
        renderItem={({ item }) => <MyContentRow key={getContentKey(item)} item={item} />}
        emptyState={
          <EmptyState
            icon="edit"
            title={t('account.noContent')}
            hint={t('account.noContentHint')}
          />
        }
      />
    </Screen>
  );
}

export function MyContentScreen(): ReactNode {
  return <MembersOnly>{user => <MyContentList userId={user.id} />}</MembersOnly>;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
