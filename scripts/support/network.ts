import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Binds `port` (0 for any), releases it and returns its number. */
async function probePort(port: number): Promise<number> {
  const listener = createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address();
  listener.close();

  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, received ${address}`);
  }

  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function checkPortIsFree(
  port: number,
  variableName: string,
): Promise<void> {
  await probePort(port).catch(() => {
    throw new Error(`Port ${port} is in use. Set ${variableName} in .env.`);
  });
}

/** Resolves when `url` answers with success. Rejects if `child`, which serves it, ends first. */
export async function waitUntilResponding(
  url: string,
  child: ChildProcess,
): Promise<void> {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }

    await sleep(POLL_INTERVAL_MS);
  }

  throw new Error(`The process ended before ${url} responded.`);
}
