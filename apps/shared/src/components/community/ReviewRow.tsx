import type { Review } from '@nightpin/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session/session.slice';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { ContentMenuButton } from './actions/ContentMenuButton';
import { Byline } from './Byline';
import { CommentThread } from './CommentThread';
import { ReviewText } from './ReviewText';

export function ReviewRow({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const [showsComments, setShowsComments] = useState(false);
  const isOwn = useAppSelector(selectUserId) === review.authorId;
  const isPublished = review.status === 'published';

  return (
    <Column testID="review" gap="sm">
      <Byline content={review}>
        <ContentMenuButton entry={{ itemType: 'review', content: review }} />
      </Byline>
      <Column>
        <ReviewText
          review={review}
          tag={
            isOwn && isPublished && <Tag tone="success" label={t('community.status.published')} />
          }
        />
        {isPublished && (
          <Touchable
            aria-expanded={showsComments}
            onPress={() => setShowsComments(!showsComments)}
            style={styles.commentsToggle}
          >
            <Row>
              <Icon name="comment" color="accent" />
              <AppText variant="chip" color="accent">
                {t('comment.count', { count: review.commentCount })}
              </AppText>
            </Row>
          </Touchable>
        )}
        {isPublished && showsComments && <CommentThread reviewId={review.id} />}
      </Column>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({ commentsToggle: { alignSelf: 'flex-start' } });
