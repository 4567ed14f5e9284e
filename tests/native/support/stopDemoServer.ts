/** Jest's global teardown. */
export default function stopDemoServer() {
  return globalThis.demoServer.stop();
}
