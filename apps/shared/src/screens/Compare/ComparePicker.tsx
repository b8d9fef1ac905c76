import type { HotelSummary } from '@nightpin/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { NameText } from '../../components/NameText';
import { RemoteImage } from '../../components/RemoteImage';
import { RowList } from '../../components/RowList';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/layout.constants';
import { TextScaleLimitContext } from '../../contexts/TextScaleLimitContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { getPinPrice } from '../../utils/price.utils';
import { toggleItem } from '../../utils/toggleItem';

export const MIN_COMPARED_HOTELS = 2;
export const MAX_COMPARED_HOTELS = 4;

const PHOTO_SIZE = 56;

interface ComparePickerProps {
  hotels: HotelSummary[];
  onCompare: (ids: string[]) => void;
}

export function ComparePicker({ hotels, onCompare }: ComparePickerProps): ReactNode {
  const { t } = useTranslation();
  const [ids, setIds] = useState(
    hotels.length <= MAX_COMPARED_HOTELS ? hotels.map(hotel => hotel.id) : [],
  );
  const hasLargeText = useHasLargeText();
  const canCompare = ids.length >= MIN_COMPARED_HOTELS;

  function renderChoice(hotel: HotelSummary): ReactElement {
    const isChosen = ids.includes(hotel.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChosen}
        disabled={!isChosen && ids.length === MAX_COMPARED_HOTELS}
        onPress={() => setIds(toggleItem(ids, hotel.id))}
        style={styles.choice}
      >
        <Icon
          name={isChosen ? 'checked' : 'circle'}
          size={24}
          color={isChosen ? 'accent' : 'muted'}
        />
        {!hasLargeText && (
          <RemoteImage
            mediaPath={hotel.photoUrls[0]}
            displayWidth={PHOTO_SIZE}
            placeholderIcon="hotel"
            style={styles.photo}
          />
        )}
        <Column fills>
          <NameText variant="rowTitle" numberOfLines={3}>
            {hotel.name}
          </NameText>
          <AppText variant="meta" color="muted">
            {[hotel.cityName, getPinPrice(hotel)].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Touchable>
    );
  }

  return (
    <>
      <TextScaleLimitContext value="bar">
        <Button
          label={canCompare ? t('compare.action', { count: ids.length }) : t('compare.pick')}
          disabled={!canCompare}
          onPress={() => onCompare(ids)}
          style={styles.button}
        />
      </TextScaleLimitContext>
      <RowList
        data={hotels}
        extraData={ids}
        keyExtractor={hotel => hotel.id}
        renderItem={({ item }) => renderChoice(item)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADIUS.control },
});
