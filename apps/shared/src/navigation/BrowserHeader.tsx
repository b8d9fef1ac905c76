import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';
import { SPACING, TOP_BAR_HEIGHT } from '../constants/layout.constants';
import { createThemedStyles } from '../contexts/ThemeContext';

/** Phones use their native header. The library's web header lets a long title run under the actions. */
export function BrowserHeader({ navigation, options }: NativeStackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="back" label={t('common.back')} onPress={navigation.goBack} />
      <AppText
        variant="section"
        scaleLimit="bar"
        headingLevel={1}
        numberOfLines={1}
        style={styles.title}
      >
        {options.title}
      </AppText>
      {options.headerRight?.({ canGoBack: true })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    minHeight: TOP_BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
}));
