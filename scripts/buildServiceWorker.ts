/** Adds a service worker to the exported web app, so that it starts with no connection. */
import { generateSW } from 'workbox-build';
import { runEntryPoint } from '@persiana/server/runEntryPoint';

const WEB_APP_DIRECTORY = 'dist/web';
const MAX_FILE_BYTES = 30 * 1024 * 1024;

runEntryPoint(async () => {
  const { warnings } = await generateSW({
    globDirectory: WEB_APP_DIRECTORY,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,wasm}'],
    // The default leaves out assets/node_modules, where the fonts are.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    swDest: `${WEB_APP_DIRECTORY}/service-worker.js`,
    navigateFallback: 'index.html',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // A till's tab is never closed, so a new version must take over on a reload.
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
});
