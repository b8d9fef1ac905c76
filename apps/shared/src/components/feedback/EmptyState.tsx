import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icon.constants';
import { SPACING } from '../../constants/layout.constants';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** What the user can do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} size={64} />
      <AppText variant="section" style={styles.text}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="muted" style={styles.text}>
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 32,
  },
  text: { textAlign: 'center' },
});
