import { noop } from 'es-toolkit';

/** Caches the built app, and asks the browser never to evict the queued sales. */
export function enableOfflineStart(): void {
  if (__DEV__ || !window.isSecureContext) return;
  navigator.serviceWorker.register('/app/service-worker.js').catch(noop);
  void navigator.storage.persist();
}
