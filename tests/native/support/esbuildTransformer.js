/** A Jest transformer. `transformerConfig.platform` is the value that Expo's Babel preset would inline. */
const { transformSync } = require('esbuild');

function transformSource(source, filePath, { transformerConfig: { platform } }) {
  return transformSync(source, {
    sourcefile: filePath,
    sourcemap: true,
    loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
    jsx: 'automatic',
    format: 'cjs',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
  });
}

module.exports = { process: transformSource };
