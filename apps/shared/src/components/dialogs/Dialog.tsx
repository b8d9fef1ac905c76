import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../constants/layout.constants';
import { scaleWithText } from '../../constants/typography.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../AppText';
import { FocusScope } from '../FocusScope';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Off for a form, so that a stray tap loses no text. */
  closesOnBackdrop?: boolean;
  children: ReactNode;
}

/** iOS cannot present one modal while another is closing, so a flow keeps one dialog and swaps its content. */
export function Dialog({
  title,
  onClose,
  closesOnBackdrop = true,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Hidden while the sign-in screen has the focus.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.dialog,
            { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <FocusScope contentKey={title}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <AppText variant="section" headingLevel={2}>
                {title}
              </AppText>
              {children}
            </ScrollView>
          </FocusScope>
        </View>
        {closesOnBackdrop && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: scaleWithText(400),
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
}));
