import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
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

interface PreviewSheetProps {
  bottomInset: number;
  onClose: () => void;
  children: ReactNode;
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export default function PreviewSheet({
  bottomInset,
  onClose,
  children,
}: PreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <BottomSheet
        detached
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        bottomInset={bottomInset + SPACING.md}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        onClose={onClose}
        style={styles.sheet}
      >
        <BottomSheetView testID="hotel-preview">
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
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    position: 'absolute',
    zIndex: 2,
    alignSelf: 'center',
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
  handle: { alignItems: 'center', justifyContent: 'flex-end', height: 14 },
  handleBar: { width: 36, height: 5, borderRadius: RADIUS.round, backgroundColor: colors.border },
}));
