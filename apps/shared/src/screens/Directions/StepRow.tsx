import type { Maneuver, RouteStep } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { IconDisc } from '../../components/IconDisc';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../constants/icon.constants';
import { SPACING } from '../../constants/layout.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatDistance } from '../../utils/format.utils';

const MANEUVER_ICONS: Record<Maneuver, { icon: IconName; degrees?: number }> = {
  depart: { icon: 'depart' },
  arrive: { icon: 'pin' },
  straight: { icon: 'arrowUp' },
  'slight-left': { icon: 'arrowUp', degrees: -45 },
  left: { icon: 'arrowUp', degrees: -90 },
  'slight-right': { icon: 'arrowUp', degrees: 45 },
  right: { icon: 'arrowUp', degrees: 90 },
  'u-turn': { icon: 'uTurn' },
  roundabout: { icon: 'roundabout' },
  ferry: { icon: 'ferry' },
  stairs: { icon: 'stairs' },
};

interface StepRowProps {
  step: RouteStep;
  number: number;
  isSelected: boolean;
  onPress: () => void;
}

export function StepRow({ step, number, isSelected, onPress }: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, degrees = 0 } = MANEUVER_ICONS[step.maneuver];
  return (
    <Touchable
      testID="route-step"
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <AppText variant="chip" color="muted" style={styles.number}>
        {number}
      </AppText>
      <IconDisc icon={icon} size={34} style={{ transform: [{ rotate: `${degrees}deg` }] }} />
      <Column fills>
        <AppText>{step.instruction}</AppText>
        {step.distance > 0 && (
          <AppText variant="meta" color="muted">
            {formatDistance(step.distance, t)}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  selected: { backgroundColor: colors.surface },
  number: { flexShrink: 0, minWidth: 18, textAlign: 'center' },
}));
