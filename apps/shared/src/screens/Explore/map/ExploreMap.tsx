import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { SPACING } from '../../../constants/layout.constants';
import { TextScaleLimitContext } from '../../../contexts/TextScaleLimitContext';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useMapFrame } from '../../../hooks/useMapFrame';
import { SearchBar } from '../SearchBar';
import { FilterButton } from './FilterButton';
import { FilterCard } from './FilterCard';
import { HotelPreview } from './HotelPreview';
import { LocateButton } from './LocateButton';
import { MapNotices } from './MapNotices';
import { ResultsMap } from './ResultsMap';

/** The results map with its controls. In the wide layout, search and filters stand in the List beside it. */
export const ExploreMap = memo(function ExploreMap() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { hasFilterCard } = useMapFrame();
  const top = useSafeAreaInsets().top;
  const bottom = useBottomInset();

  return (
    <TextScaleLimitContext value="bar">
      <View style={styles.container}>
        <View style={[StyleSheet.absoluteFill, styles.controls, { top, bottom }]}>
          {!isWide && (
            <View style={styles.searchRow}>
              <SearchBar floats />
              <Button
                variant="floating"
                icon="list"
                hasFixedTextSize
                label={t('explore.list')}
                onPress={() =>
                  navigation.navigate('Tabs', { screen: 'Explore', params: { screen: 'List' } })
                }
              />
            </View>
          )}
          <MapNotices />
          <Row style={styles.buttonRow}>
            {!isWide && !hasFilterCard && <FilterButton />}
            <LocateButton />
          </Row>
          {hasFilterCard && <FilterCard />}
        </View>
        <ResultsMap />
        <HotelPreview bottomInset={bottom} />
      </View>
    </TextScaleLimitContext>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  // First in reading order, so that the controls come before hundreds of pins.
  controls: { zIndex: 1, gap: SPACING.sm, padding: SPACING.md, pointerEvents: 'box-none' },
  searchRow: { flexDirection: 'row', gap: SPACING.sm },
  buttonRow: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
}));
