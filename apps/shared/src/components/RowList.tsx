import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useState } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';
import { useEnvironment } from '../contexts/EnvironmentContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { Column } from './Column';
import { Divider } from './Divider';

// The default keeps the first visible row in place, which makes a re-sorted list jump.
const FREE_SCROLL_POSITION = { disabled: true };
// The phones' default. The browser's is twice this, and renders a dozen rows for four on screen.
const DRAW_DISTANCE = 250;

export interface RowListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** A recycling list of divided rows, with pull to refresh, that ends above the tab bar. */
export function RowList<Item>({ onRefresh, ...listProps }: RowListProps<Item>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { ListCell, ListScrollView } = useEnvironment().platform;
  const paddingBottom = useBottomInset();
  const isFocused = useIsFocused();

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    <Column fills>
      {/* In a browser the rows of a covered screen measure 0, and FlashList would mount them all. */}
      <Freeze freeze={Platform.OS === 'web' && !isFocused}>
        <FlashList
          CellRendererComponent={ListCell}
          renderScrollComponent={ListScrollView}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={{ paddingBottom }}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={FREE_SCROLL_POSITION}
          keyboardShouldPersistTaps="handled"
          refreshing={isRefreshing}
          onRefresh={onRefresh && refreshList}
          {...listProps}
        />
      </Freeze>
    </Column>
  );
}
