import { STAR_LEVELS } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { starLevelToggled } from '../../../store/explore/filter.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

function StarChip({ level }: { level: number }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state => state.filter.stars.includes(level));
  return (
    <Chip
      fills
      icon="star"
      label={String(level)}
      accessibilityLabel={t('hotel.stars', { count: level })}
      isSelected={isSelected}
      onPress={() => dispatch(starLevelToggled(level))}
    />
  );
}

export function StarFilter(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={t('filter.stars')}>
      {STAR_LEVELS.map(level => (
        <StarChip key={level} level={level} />
      ))}
    </Row>
  );
}
