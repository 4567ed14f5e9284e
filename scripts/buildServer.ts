import { buildSync } from 'esbuild';
import { SERVER_BUNDLE_OPTIONS } from './serverBundleOptions';

buildSync({ ...SERVER_BUNDLE_OPTIONS, entryPoints: ['server/src/main.ts'], outdir: 'server/dist' });
