import { createHttpApi } from '@nightpin/shared';
import { registerServiceWorker } from './platform/serviceWorker';
import { startWebApp } from './startWebApp';

// The service worker downloads the whole app, which would slow the first search down.
const SERVICE_WORKER_DELAY_MS = 3_000;

startWebApp(createHttpApi(window.location.origin));
setTimeout(registerServiceWorker, SERVICE_WORKER_DELAY_MS);
