import type { Comment } from '@nightpin/core';
import type { ReactNode } from 'react';
import { SPACING } from '../../constants/layout.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useListCommentsInfiniteQuery } from '../../store/queries/community.queries';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { PageFooter } from '../feedback/PageFooter';
import { ContentMenuButton } from './actions/ContentMenuButton';
import { Byline } from './Byline';
import { CommentForm } from './CommentForm';
import { useOwnLaterComments } from './useOwnLaterComments';

function renderComment(comment: Comment): ReactNode {
  return (
    <Column key={comment.id} testID="comment" gap="xs">
      <Byline content={comment}>
        <ContentMenuButton entry={{ itemType: 'comment', content: comment }} />
      </Byline>
      <AppText>{comment.body}</AppText>
    </Column>
  );
}

export function CommentThread({ reviewId }: { reviewId: string }): ReactNode {
  const styles = useStyles();
  const comments = usePagedItems(useListCommentsInfiniteQuery({ reviewId }));
  const ownLaterComments = useOwnLaterComments(reviewId, comments);
  return (
    <Column gap="md" style={styles.thread}>
      {comments.items.map(renderComment)}
      <PageFooter paged={comments} />
      {ownLaterComments.map(renderComment)}
      <CommentForm reviewId={reviewId} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  thread: {
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
}));
