import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/layout.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Column } from '../Column';
import { Row } from '../Row';
import { Spinner } from '../Spinner';

const ROW_KEYS = [1, 2, 3];
const LINE_WIDTHS = ['75%', '45%', '60%'] as const;

export function SkeletonLines(): ReactNode {
  const styles = useStyles();
  return LINE_WIDTHS.map(width => <View key={width} style={[styles.line, { width }]} />);
}

export function SkeletonRows(): ReactNode {
  const styles = useStyles();
  return (
    <Column isPadded gap="xl">
      {ROW_KEYS.map(key => (
        <Row key={key} gap="md">
          <View style={styles.picture} />
          <Column fills gap="md">
            <SkeletonLines />
          </Column>
        </Row>
      ))}
      <Spinner />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  picture: { width: 80, height: 80, borderRadius: RADIUS.card, backgroundColor: colors.divider },
  line: { height: 14, borderRadius: RADIUS.tag, backgroundColor: colors.divider },
}));
