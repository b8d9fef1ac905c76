import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { createThemedStyles } from '../contexts/ThemeContext';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="main" style={styles.screen}>
      <EmptyState icon="warning" title={t('crash.title')} hint={t('crash.hint')}>
        <Button icon="map" label={t('crash.backToMap')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
