import { STAR_LEVELS } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';

interface RatingInputProps {
  /** 0 until the user chooses. */
  rating: number;
  error: string | null;
  onChange: (rating: number) => void;
}

export function RatingInput({ rating, error, onChange }: RatingInputProps): ReactNode {
  const { t } = useTranslation();
  const chosenLevel = STAR_LEVELS.find(level => level === rating);
  return (
    <Column gap="sm">
      <Row spreads wraps>
        <AppText variant="label">{t('review.rating')}</AppText>
        {chosenLevel && (
          <AppText variant="meta" color="muted">
            {t(`review.ratingWords.${chosenLevel}`)}
          </AppText>
        )}
      </Row>
      <Row role="radiogroup" aria-label={t('review.rating')}>
        {STAR_LEVELS.map(level => (
          <Touchable
            key={level}
            role="radio"
            aria-label={t('hotel.stars', { count: level })}
            aria-checked={level === rating}
            onPress={() => onChange(level)}
          >
            <Icon
              name={level <= rating ? 'star' : 'starOutline'}
              size={42}
              color={level <= rating ? 'star' : 'muted'}
            />
          </Touchable>
        ))}
      </Row>
      {error !== null && (
        <AppText role="alert" variant="meta" color="error">
          {error}
        </AppText>
      )}
    </Column>
  );
}
