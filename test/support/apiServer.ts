import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const READY_MESSAGE = 'Kasrat API:';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts the development API on a temporary database and sets `API_URL`, unless
 * that variable already names a running server. Returns the function that stops it.
 */
export async function startApiServer(
  extraArguments: string[] = []
): Promise<() => Promise<void>> {
  if (process.env.API_URL) {
    return async () => undefined;
  }
  const port = await findFreePort();
  const server = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev', '--temporary-database', ...extraArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PORT: String(port) },
      stdio: ['ignore', 'pipe', 'pipe'],
    }
  );

  let output = '';
  await new Promise<void>((resolve, reject) => {
    function readOutput(chunk: Buffer) {
      output += chunk.toString();
      if (output.includes(READY_MESSAGE)) {
        resolve();
      }
    }
    server.stdout.on('data', readOutput);
    server.stderr.on('data', readOutput);
    server.on('error', reject);
    server.on('close', (exitCode) =>
      reject(new Error(`the API exited with code ${exitCode}:\n${output}`))
    );
  });
  process.env.API_URL = `http://127.0.0.1:${port}`;

  return async () => {
    if (server.kill('SIGTERM')) {
      await once(server, 'close');
    }
    if (output.includes(' ERROR ')) {
      console.error(`The API logged errors:\n${output}`);
    }
  };
}
