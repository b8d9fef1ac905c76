import type { ReactNode } from 'react';
import { useEnvironment } from '../contexts/EnvironmentContext';
import type { FocusScopeProps } from '../platform/platform.types';

/** Takes the keyboard's focus when it appears or its content changes, and returns it when it is removed. */
export function FocusScope(props: FocusScopeProps): ReactNode {
  const { platform } = useEnvironment();
  return platform.FocusScope ? <platform.FocusScope {...props} /> : props.children;
}
