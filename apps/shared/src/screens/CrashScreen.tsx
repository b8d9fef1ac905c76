import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { createThemedStyles } from '../contexts/ThemeContext';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon="warning" title={t('crash.title')} hint={t('crash.hint')}>
        <Button icon="map" label={t('crash.backToMap')} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
