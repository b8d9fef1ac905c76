import { registerSW } from 'virtual:pwa-register';

type UpdateListener = (reload: () => void) => void;

const updateListeners = new Set<UpdateListener>();

export function subscribeToUpdates(listener: UpdateListener): () => void {
  updateListeners.add(listener);
  return () => void updateListeners.delete(listener);
}

export function registerServiceWorker(): void {
  const activateWaitingWorker = registerSW({
    onNeedRefresh: () => updateListeners.forEach(listener => listener(reloadWithUpdate)),
    // By default, every tab reloads when one of them activates the new worker.
    onNeedReload() {},
  });

  async function reloadWithUpdate(): Promise<void> {
    const { waiting } = await navigator.serviceWorker.ready;
    if (waiting === null) {
      // Another tab has already activated it.
      window.location.reload();
      return;
    }
    navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    await activateWaitingWorker();
  }
}
