import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { findFreePort } from '../../scripts/support/network';
import { ROOT_DIRECTORY } from '../../scripts/support/environment';

export interface WebServer {
  url: string;
  stop: () => void;
}

/** Serves the exported dev app, which `npm run build:e2e` writes. */
export async function startWebServer(): Promise<WebServer> {
  const port = await findFreePort();
  const directory = path.join(ROOT_DIRECTORY, 'dist/dev');
  // By default, a path that ends in a username such as `ana.souza` would count as a file.
  const server = createServer(
    sirv(directory, { single: true, ignores: false }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
