import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';

/** A card of settings rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: 2 } });
