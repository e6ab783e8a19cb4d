import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { SERVER_DIRECTORY } from './environment';
import { waitUntilResponding } from './network';

const DEV_SERVER_BINARY = path.join(
  SERVER_DIRECTORY,
  'target/debug/ciranda-dev',
);

export interface DevServer {
  apiUrl: string;
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<unknown>;
  stop: () => Promise<void>;
}

interface DevServerOptions {
  port: number;
  env?: Record<string, string>;
  stdio?: StdioOptions;
}

/** Starts the already built dev server, and resolves once it is healthy. */
export async function startDevServer({
  port,
  env,
  stdio = 'inherit',
}: DevServerOptions): Promise<DevServer> {
  const apiUrl = `http://127.0.0.1:${port}`;
  const child = spawn(DEV_SERVER_BINARY, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env, PORT: String(port) },
    stdio,
  });
  const exited = once(child, 'exit');

  await waitUntilResponding(`${apiUrl}/health`, child);

  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }

  return { apiUrl, exited, stop };
}
