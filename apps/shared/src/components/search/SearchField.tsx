import { MAX_SEARCH_QUERY_LENGTH } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout.constants';
import { MAX_TEXT_SCALES, TEXT_STYLES } from '../../constants/typography.constants';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Spinner } from '../Spinner';

interface SearchFieldProps {
  label: string;
  value: string;
  isBusy: boolean;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({
  label,
  value,
  isBusy,
  autoFocus,
  onChangeText,
  onSubmit,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_TEXT_SCALES.bar}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        style={[TEXT_STYLES.bar.input, styles.input, value === '' && styles.empty]}
      />
      <View style={styles.leading}>
        {isBusy ? <Spinner /> : <Icon name="search" size={18} color="muted" />}
      </View>
      {value !== '' && (
        <View style={styles.trailing}>
          <IconButton
            icon="close"
            color="muted"
            label={t('search.clearText')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { justifyContent: 'center', marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
  input: {
    minHeight: 48,
    paddingHorizontal: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  empty: { paddingRight: 0 },
  leading: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  trailing: { position: 'absolute', right: 0 },
}));
