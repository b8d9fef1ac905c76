import type { ListCellProps } from '@nightpin/shared';
import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

function getIndex(cell: Element): number {
  return Number(cell.getAttribute('data-index'));
}

function isBefore(first: Node, second: Node): boolean {
  return first.compareDocumentPosition(second) === Node.DOCUMENT_POSITION_FOLLOWING;
}

/** Moves only cells that are out of order, and never the focused one, which would lose the focus. */
function sortCells(container: Element): void {
  const cells = [...container.children].sort((first, second) => getIndex(first) - getIndex(second));
  const anchor =
    cells.find(cell => cell.contains(document.activeElement)) ??
    cells[Math.floor(cells.length / 2)];
  if (anchor === undefined) return;

  let previous = anchor;
  for (const cell of cells.slice(cells.indexOf(anchor) + 1)) {
    if (isBefore(cell, previous)) previous.after(cell);
    previous = cell;
  }
  let next = anchor;
  for (const cell of cells.slice(0, cells.indexOf(anchor)).reverse()) {
    if (isBefore(next, cell)) next.before(cell);
    next = cell;
  }
}

/** FlashList positions recycled cells without reordering them, but Tab and screen readers follow the document. */
export function ListCell({ ref, index, ...viewProps }: ListCellProps): ReactNode {
  useLayoutEffect(() => {
    const container = ref.current instanceof Element && ref.current.parentElement;
    if (container) sortCells(container);
  }, [index, ref]);
  return <View ref={ref} {...viewProps} {...{ dataSet: { index } }} />;
}
