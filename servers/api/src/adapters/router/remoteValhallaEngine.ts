import type { ValhallaEngine, ValhallaResponse } from './valhalla.types';

/** Shorter than the app's own timeout, so that the user gets the server's explanation. */
const DEFAULT_TIMEOUT_MS = 10_000;

export function createRemoteValhallaEngine(
  serviceUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): ValhallaEngine {
  const routeUrl = new URL(serviceUrl);
  routeUrl.pathname = routeUrl.pathname.replace(/\/?$/, '/route');

  return async request => {
    const response = await fetch(routeUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return (await response.json()) as ValhallaResponse;
    const { error_code: code } = (await response.json()) as { error_code?: number };
    throw Object.assign(new Error(`ROUTER_URL answered with status ${response.status}`), { code });
  };
}
