import { buildSync } from 'esbuild';
import { dependencies } from '../server/package.json';

// The workspaces are TypeScript source, so they are bundled; published packages stay external.
buildSync({
  entryPoints: ['server/src/main.ts'],
  outdir: 'server/dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@persiana/')),
  logLevel: 'warning',
});
