import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../constants/layout.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { selectDestination } from '../../store/explore/results.slice';
import { useAppSelector } from '../../store/hooks';

/** Names the searched destination, opens Search, and links to the destination's own screen. */
export const SearchBar = memo(function SearchBar({ floats }: { floats?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const destination = useAppSelector(state =>
    state.map.isSearching ? state.map.latestSearch?.destination : selectDestination(state),
  );
  const isSearching = useAppSelector(state => state.map.isSearching);
  const text = destination?.name ?? t('search.placeholder');

  return (
    <Row gap="xs" style={[styles.bar, floats && styles.floating]}>
      <AppText headingLevel={1} style={styles.screenReaderOnly}>
        {t('explore.title')}
      </AppText>
      <Touchable
        aria-label={t('search.open', { text })}
        onPress={() => navigation.navigate('Search')}
        style={styles.field}
      >
        <View style={styles.icon}>
          {isSearching ? <Spinner /> : <Icon name="search" size={18} color="muted" />}
        </View>
        <AppText
          variant={destination ? 'rowTitle' : 'input'}
          color={destination ? 'text' : 'muted'}
          scaleLimit="bar"
          numberOfLines={1}
        >
          {text}
        </AppText>
      </Touchable>
      {destination?.kind === 'city' && (
        <IconButton
          icon="guide"
          label={t('city.guideTo', { name: text })}
          onPress={() => navigation.navigate('City', { id: destination.id })}
        />
      )}
      {destination?.kind === 'place' && (
        <IconButton
          icon="sight"
          label={t('place.about', { name: text })}
          onPress={() => navigation.navigate('Place', { id: destination.id })}
        />
      )}
    </Row>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    flex: 1,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
  floating: { backgroundColor: colors.card, boxShadow: FLOATING_SHADOW },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    minHeight: 48,
    borderRadius: RADIUS.round,
  },
  icon: { width: 44, alignItems: 'center', paddingLeft: SPACING.xs },
  screenReaderOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
}));
