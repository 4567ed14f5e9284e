/** Moves between routes without reloading the app, and waits for each screen's data. */
import { EVENT_STREAM_PATH } from '@persiana/contracts/core/events';
import { expect } from './browser';

const POLL_INTERVALS_MS = [20];

/** Runs in the page. */
async function isScreenPainted() {
  // A cached read looks in IndexedDB before it calls the API. A write queues behind those reads.
  const request = indexedDB.open('keyval-store');
  await new Promise((resolve) => request.addEventListener('success', resolve));
  const transaction = request.result.transaction('keyval', 'readwrite');
  await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  request.result.close();
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

  const hasTitle = Array.from(document.querySelectorAll('h1')).some((title) =>
    title.checkVisibility(),
  );
  // The spinner at the end of a long list stays until the list is scrolled to it.
  const showsSpinner = Array.from(document.querySelectorAll('[aria-label="Cargando"]')).some(
    (spinner) => spinner.checkVisibility() && spinner.getBoundingClientRect().top < innerHeight,
  );
  return hasTitle && !showsSpinner;
}

/**
 * Leaves the event stream pending, from the next page load on. `openPath` remounts the workspace, and each
 * new stream would make the app fetch all of its data a second time.
 */
export function suspendEventStream(page) {
  return page.addInitScript((streamPath) => {
    window.fetch = new Proxy(window.fetch, {
      apply(fetch, _receiver, [url, options]) {
        return String(url).endsWith(streamPath) ? new Promise(() => {}) : fetch(url, options);
      },
    });
  }, EVENT_STREAM_PATH);
}

export function createAppNavigator(page) {
  // API calls are XMLHttpRequests. The event stream, which never ends, is a fetch.
  const pendingRequests = new Set();
  page.on('request', (request) => request.resourceType() === 'xhr' && pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function isScreenLoaded() {
    if (pendingRequests.size > 0) return false;
    return (await page.evaluate(isScreenPainted)) && pendingRequests.size === 0;
  }

  function waitForScreen() {
    const options = { intervals: POLL_INTERVALS_MS, message: `${page.url()} did not load` };
    return expect.poll(isScreenLoaded, options).toBe(true);
  }

  /** Navigates as the browser's history buttons do. */
  async function openPath(path) {
    await page.evaluate(async (url) => {
      history.pushState(null, '', url);
      window.dispatchEvent(new PopStateEvent('popstate'));
      await new Promise((resolve) => requestAnimationFrame(resolve));
    }, `/app${path}`);
    await waitForScreen();
  }

  return { openPath, waitForScreen };
}
