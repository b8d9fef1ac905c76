import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../constants/icon.constants';
import { RADIUS } from '../constants/layout.constants';
import type { Tone } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'accent', icon }: TagProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={11} color={tone} />}
      <AppText variant="tag" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.tag },
});
