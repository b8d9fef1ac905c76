import { createContext, useContext } from 'react';
import type { Platform } from '../platform/platform.types';
import type { Api } from '../services/api.types';

/** What the app receives from its entry point. */
export interface Environment {
  api: Api;
  platform: Platform;
  /** The origin of shared links, without a trailing slash. */
  publicUrl: string;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (environment === null) throw new Error('useEnvironment was called outside EnvironmentContext');
  return environment;
}
