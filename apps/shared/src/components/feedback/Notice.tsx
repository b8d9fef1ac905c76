import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icon.constants';
import { RADIUS, SPACING } from '../../constants/layout.constants';
import type { Tone } from '../../constants/theme.constants';
import { scaleWithText } from '../../constants/typography.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Row';

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A tinted message, with one optional action. */
export function Notice({
  message,
  tone = 'error',
  icon = 'warning',
  action,
  style,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      wraps
      gap="md"
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Row style={[styles.message, action && styles.besideAction]}>
        <Icon name={icon} color={tone} />
        <AppText variant="chip" color={tone}>
          {message}
        </AppText>
      </Row>
      {action && <Button variant="plain" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { maxWidth: '100%', paddingHorizontal: SPACING.md, borderRadius: RADIUS.card },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  besideAction: { width: scaleWithText(160) },
  action: { marginLeft: 'auto' },
});
