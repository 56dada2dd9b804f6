export default function tearDownApiServer(): Promise<void> {
  return globalThis.stopApiServer();
}
