import type { FocusScopeProps } from '@nightpin/shared';
import { type FocusEvent, type ReactNode, useEffect, useRef, useState } from 'react';

const NO_BOX_STYLE = { display: 'contents' };

function isRendered(element: Element | null): boolean {
  return element !== null && element.getClientRects().length > 0;
}

function moveFocusInto(scope: HTMLElement, focusHistory: HTMLElement[]): void {
  const { activeElement } = document;
  const hasFocus = scope.contains(activeElement) && isRendered(activeElement);
  // A page that has just loaded keeps the focus at its start.
  if (hasFocus || !navigator.userActivation.hasBeenActive) return;
  const target = [
    ...focusHistory,
    ...scope.querySelectorAll<HTMLElement>('h1, h2'),
    ...scope.querySelectorAll('button'),
  ].find(isRendered);
  if (target instanceof HTMLHeadingElement) target.tabIndex = -1;
  target?.focus({ preventScroll: true });
}

export function FocusScope({ contentKey, shortcuts, children }: FocusScopeProps): ReactNode {
  const scope = useRef<HTMLDivElement>(null);
  /** Latest first. */
  const focusHistory = useRef<HTMLElement[]>([]);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    // An uncovered screen shows its tab and its rows one render later.
    const frame = requestAnimationFrame(() => {
      if (scope.current) moveFocusInto(scope.current, focusHistory.current);
    });
    return () => cancelAnimationFrame(frame);
  }, [contentKey]);

  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    },
    [opener],
  );

  function recordFocus({ target }: FocusEvent<HTMLElement>): void {
    // The tab bar stays while screens change, so it would take the focus from each new screen.
    if (target.role === 'tab') return;
    const earlier = focusHistory.current.filter(
      element => element !== target && element.isConnected,
    );
    focusHistory.current = [target, ...earlier];
  }

  return (
    <div
      ref={scope}
      style={NO_BOX_STYLE}
      onFocus={recordFocus}
      onKeyDown={({ key }) => shortcuts?.[key]?.()}
    >
      {children}
    </div>
  );
}
