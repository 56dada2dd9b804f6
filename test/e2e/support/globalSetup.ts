import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { startApiServer } from '../../support/apiServer';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../../dev/dist/preview');

/** Exports and serves the browser preview, unless `PREVIEW_URL` names a running one. */
async function startPreviewServer(): Promise<() => void> {
  if (process.env.PREVIEW_URL) {
    return () => undefined;
  }
  await promisify(execFile)('npm', ['run', 'export:preview']);
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(
      EXPORT_DIRECTORY,
      pathname === '/' ? 'index.html' : pathname
    );
    readFile(filePath).then(
      (content) => response.end(content),
      () => response.writeHead(404).end()
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}

export default async function setUpServers() {
  const stopPreviewServer = await startPreviewServer();
  const stopApiServer = await startApiServer();
  return async () => {
    stopPreviewServer();
    await stopApiServer();
  };
}
