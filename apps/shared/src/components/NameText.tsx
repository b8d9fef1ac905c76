import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** A name above its details. It is only as wide as its text, so a right-to-left name lines up with them. */
export function NameText({ style, ...textProps }: ComponentProps<typeof AppText>): ReactNode {
  return <AppText style={[styles.name, style]} {...textProps} />;
}

const styles = StyleSheet.create({ name: { alignSelf: 'flex-start', maxWidth: '100%' } });
