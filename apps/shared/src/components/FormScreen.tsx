import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout.constants';
import { useBottomInset } from '../hooks/useBottomInset';
import { KeyboardAvoidingScreen } from './KeyboardAvoidingScreen';

/** A centred, scrolling form. */
export function FormScreen({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <KeyboardAvoidingScreen>
      <ScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.form, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xl, width: '100%', maxWidth: 480, alignSelf: 'center', padding: SPACING.lg },
});
