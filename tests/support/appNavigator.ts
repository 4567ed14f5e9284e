/** Moves between routes without reloading the app, and waits for each screen's data. */
import { expect } from './browser';

const POLL_INTERVALS_MS = [20];

function waitForPaint(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** A cached read looks in IndexedDB before it calls the API. A write queues behind those reads. */
function waitForStorageReads(page) {
  return page.evaluate(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
    request.result.close();
  });
}

export function createAppNavigator(page) {
  // API calls are XMLHttpRequests. The event stream, which never ends, is a fetch.
  const pendingRequests = new Set();
  page.on('request', (request) => request.resourceType() === 'xhr' && pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function isScreenLoaded() {
    if (pendingRequests.size > 0) return false;
    await waitForStorageReads(page);
    await waitForPaint(page);
    const hasTitle = await page.getByRole('heading', { level: 1 }).first().isVisible();
    // The spinner at the end of a long list stays until the list is scrolled to it.
    const showsSpinner = await page
      .locator('[role="progressbar"][aria-label="Cargando"]')
      .evaluateAll((spinners) =>
        spinners.some(
          (spinner) =>
            spinner.checkVisibility() && spinner.getBoundingClientRect().top < window.innerHeight,
        ),
      );
    return hasTitle && !showsSpinner && pendingRequests.size === 0;
  }

  function waitForScreen() {
    return expect.poll(isScreenLoaded, { intervals: POLL_INTERVALS_MS }).toBe(true);
  }

  /** Navigates as the browser's history buttons do. */
  async function openPath(path) {
    await page.evaluate((url) => {
      history.pushState(null, '', url);
      window.dispatchEvent(new PopStateEvent('popstate'));
    }, `/app${path}`);
    await waitForScreen();
  }

  return { openPath, waitForScreen };
}
