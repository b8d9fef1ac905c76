import { areFiltersEqual, DEFAULT_FILTER } from '@nightpin/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Column } from '../../../components/Column';
import { Dialog } from '../../../components/dialogs/Dialog';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '../../../constants/layout.constants';
import { selectMatchCount } from '../../../store/explore/explore.selectors';
import { filterChanged, selectHotelFilter } from '../../../store/explore/filter.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { PriceFilter } from '../filters/PriceFilter';
import { StarFilter } from '../filters/StarFilter';

/** Opens the filters in a dialog, where their card would cover the map. Solid while a filter is set. */
export function FilterButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFiltered = !areFiltersEqual(useAppSelector(selectHotelFilter), DEFAULT_FILTER);
  const matchCount = useAppSelector(selectMatchCount);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  return (
    <>
      <Button
        variant={isFiltered ? 'primary' : 'floating'}
        icon="filter"
        hasFixedTextSize
        label={t('filter.open', { count: matchCount })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Dialog title={t('filter.title')} onClose={closeDialog}>
          <Column>
            <PriceFilter />
            <StarFilter />
          </Column>
          <ButtonRow>
            <Button
              fills
              variant="outlined"
              label={t('filter.clear')}
              onPress={() => dispatch(filterChanged(DEFAULT_FILTER))}
            />
            <Button fills label={t('common.done')} onPress={closeDialog} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginRight: 'auto',
    borderRadius: RADIUS.round,
    boxShadow: FLOATING_SHADOW,
  },
});
