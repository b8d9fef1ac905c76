import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Screen } from './Screen';

/** A pushed screen that ends above the keyboard. Edge-to-edge Android does not resize the window, so both platforms pad. */
export function KeyboardAvoidingScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.container}
    >
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
