/** Returns an array that receives each later request for `path`. */
export function recordRequests(page, path) {
  const requests = [];
  page.on('request', request => {
    if (new URL(request.url()).pathname === path) requests.push(request);
  });
  return requests;
}

/** Passes the next request for `path` to `handleRoute`. */
export function interceptNextRequest(page, path, handleRoute) {
  return page.route(url => url.pathname === path, handleRoute, { times: 1 });
}

/** Delays the next request for `path` until the returned function is called. */
export async function holdNextRequest(page, path) {
  let releaseRequest;
  const released = new Promise(resolve => (releaseRequest = resolve));
  await interceptNextRequest(page, path, route => released.then(() => route.continue()));
  return releaseRequest;
}

/** Waits until the service worker has cached the app, then restarts the app without a network. */
export async function reloadOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
  await page.reload();
}
