import { STAR_LEVELS } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { filterChanged } from '../../../store/explore/filter.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { toggleItem } from '../../../utils/toggleItem';

export function StarFilter(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stars = useAppSelector(state => state.filter.stars);
  return (
    <Row role="group" aria-label={t('filter.stars')}>
      {STAR_LEVELS.map(level => (
        <Chip
          key={level}
          fills
          icon="star"
          label={String(level)}
          accessibilityLabel={t('hotel.stars', { count: level })}
          isSelected={stars.includes(level)}
          onPress={() => dispatch(filterChanged({ stars: toggleItem(stars, level) }))}
        />
      ))}
    </Row>
  );
}
