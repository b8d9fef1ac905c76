import type { Review } from '@nightpin/core';
import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { Stars } from '../Stars';

interface ReviewTextProps {
  review: Pick<Review, 'rating' | 'title' | 'body'>;
  tag?: ReactNode;
}

export function ReviewText({ review, tag }: ReviewTextProps): ReactNode {
  return (
    <Column gap="xs">
      <Row wraps>
        <Stars kind="rating" value={review.rating} size={17} />
        {tag}
      </Row>
      {review.title !== '' && <AppText variant="label">{review.title}</AppText>}
      <AppText>{review.body}</AppText>
    </Column>
  );
}
