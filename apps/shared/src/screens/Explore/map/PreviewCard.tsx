import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FocusScope } from '../../../components/FocusScope';
import {
  FLOATING_SHADOW,
  MAP_CARD_MAX_WIDTH,
  RADIUS,
  SPACING,
} from '../../../constants/layout.constants';
import { createThemedStyles } from '../../../contexts/ThemeContext';

const HANDLE_HIT_SLOP = { top: 24 };

export interface PreviewProps {
  bottomInset: number;
  onClose: () => void;
  children: ReactNode;
}

export function PreviewContent({
  onClose,
  children,
}: Omit<PreviewProps, 'bottomInset'>): ReactNode {
  const { t } = useTranslation();
  const styles = usePreviewStyles();
  return (
    <FocusScope shortcuts={{ Escape: onClose }}>
      <Pressable
        role="button"
        aria-label={t('explore.closePreview')}
        hitSlop={HANDLE_HIT_SLOP}
        onPress={onClose}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Pressable>
      {children}
    </FocusScope>
  );
}

/** `PreviewSheet` without its sliding and dragging, and so without the animation libraries. */
export function PreviewCard({ bottomInset, ...contentProps }: PreviewProps): ReactNode {
  const styles = usePreviewStyles();
  return (
    <View style={[styles.frame, { paddingBottom: bottomInset }]}>
      <View testID="hotel-preview" style={[styles.sheet, styles.background]}>
        <PreviewContent {...contentProps} />
      </View>
    </View>
  );
}

export const usePreviewStyles = createThemedStyles(colors => ({
  frame: {
    position: 'absolute',
    zIndex: 2,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: MAP_CARD_MAX_WIDTH + 2 * SPACING.md,
    height: '100%',
    pointerEvents: 'box-none',
  },
  sheet: { marginHorizontal: SPACING.md },
  background: {
    borderRadius: RADIUS.floating,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: 14,
    marginHorizontal: RADIUS.floating,
    borderRadius: RADIUS.round,
  },
  handleBar: { width: 36, height: 5, borderRadius: RADIUS.round, backgroundColor: colors.border },
}));
