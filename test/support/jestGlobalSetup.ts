import { startApiServer } from './apiServer';

declare global {
  var stopApiServer: () => Promise<void>;
}

export default async function setUpApiServer(): Promise<void> {
  globalThis.stopApiServer = await startApiServer(['--no-sample-data']);
}
