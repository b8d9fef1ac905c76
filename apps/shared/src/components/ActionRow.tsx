import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../constants/icon.constants';
import { SPACING } from '../constants/layout.constants';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface ActionRowProps {
  label: string;
  onPress: () => void;
  hint?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
}

/** A row of a settings group or a menu. */
export function ActionRow({
  label,
  onPress,
  hint,
  icon,
  trailingIcon,
  isDestructive,
  disabled,
}: ActionRowProps): ReactNode {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      <Row gap="md">
        {icon && <Icon name={icon} size={18} color={isDestructive ? 'error' : 'muted'} />}
        <Column fills>
          <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
          {hint !== undefined && (
            <AppText variant="meta" color="muted">
              {hint}
            </AppText>
          )}
        </Column>
        {trailingIcon && <Icon name={trailingIcon} size={15} color="muted" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 48, paddingVertical: SPACING.sm } });
