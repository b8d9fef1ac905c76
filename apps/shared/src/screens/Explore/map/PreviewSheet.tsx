import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PreviewContent, type PreviewProps, usePreviewStyles } from './PreviewCard';

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, usePreviewStyles().background]} />;
}

export function PreviewSheet({ bottomInset, onClose, children }: PreviewProps): ReactNode {
  const styles = usePreviewStyles();
  return (
    <View testID="preview-sheet" style={styles.frame}>
      <BottomSheet
        detached
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        bottomInset={bottomInset}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        onClose={onClose}
        style={styles.sheet}
      >
        <BottomSheetView testID="hotel-preview">
          <PreviewContent onClose={onClose}>{children}</PreviewContent>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
