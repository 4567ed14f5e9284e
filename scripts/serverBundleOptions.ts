import type { BuildOptions } from 'esbuild';
import { dependencies } from '../server/package.json';

/** The workspaces are TypeScript source, so they are bundled; published packages stay external. */
export const SERVER_BUNDLE_OPTIONS = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@persiana/')),
  logLevel: 'warning',
} satisfies BuildOptions;
