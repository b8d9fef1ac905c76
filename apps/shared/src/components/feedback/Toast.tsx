import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, RADIUS, SPACING, TAB_BAR_HEIGHT } from '../../constants/layout.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useScreenWidth } from '../../hooks/useScreenWidth';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({
  content,
  onDismiss,
}: {
  content: ToastContent | null;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useScreenWidth();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + (useIsWideLayout() ? 0 : TAB_BAR_HEIGHT) + SPACING.md;

  function runAction(): void {
    content?.action?.onPress();
    onDismiss();
  }

  return (
    <View role="status" style={[styles.region, { width, bottom, left: insets.left }]}>
      {content && (
        <Row gap="xs" style={styles.toast}>
          <Row wraps gap="md" style={styles.content}>
            <AppText scaleLimit="bar" color="onInverse" style={styles.message}>
              {content.message}
            </AppText>
            {content.action && (
              <Touchable onPress={runAction}>
                <AppText variant="label" scaleLimit="bar" color="onInverse" style={styles.action}>
                  {content.action.label}
                </AppText>
              </Touchable>
            )}
          </Row>
          <IconButton
            icon="close"
            color="onInverse"
            label={t('common.closeMessage')}
            onPress={onDismiss}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  region: { position: 'absolute', paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  toast: {
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverse,
    boxShadow: FLOATING_SHADOW,
  },
  content: { flex: 1 },
  message: { flexGrow: 1, flexBasis: 130, paddingVertical: SPACING.md },
  action: { textDecorationLine: 'underline' },
}));
