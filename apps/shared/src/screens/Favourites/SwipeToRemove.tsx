import type { HotelSummary } from '@nightpin/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { HotelRow } from '../../components/hotel/HotelRow';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../constants/layout.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';

const ACTION_WIDTH = 96;

/** A swipe to the left removes the row. The row's heart does the same without a gesture. */
export default function SwipeToRemove({
  onRemove,
  hotel,
}: {
  onRemove: () => void;
  hotel: HotelSummary;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      rightThreshold={ACTION_WIDTH}
      containerStyle={isSwiping && styles.revealed}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onRemove}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, styles.revealed]}>
          <Icon name="delete" size={20} color="onFill" />
          <AppText variant="tag" color="onFill">
            {t('favourites.remove')}
          </AppText>
        </View>
      )}
    >
      <View testID="swipeable-row" style={styles.row}>
        {/* A mouse swipe ends in a click, which must not open the hotel. */}
        <HotelRow hotel={hotel} ignoresPress={isSwiping} />
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  revealed: { backgroundColor: colors.errorFill },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  row: { backgroundColor: colors.page },
}));
