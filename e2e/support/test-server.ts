import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { Client, type QueryResultRow } from 'pg';

import { type Inbox, readInbox, waitForCode } from '../../dev/seed/inbox';
import { createTemporaryDatabase } from '../../scripts/support/database';
import { startDevServer } from '../../scripts/support/dev-server';
import { findFreePort } from '../../scripts/support/network';

/** The real dev server on a database of its own. */
export interface TestServer {
  apiUrl: string;
  mediaDirectory: string;
  readInbox: () => Promise<Inbox>;
  waitForCode: (recipient: string) => Promise<string>;
  queryDatabase: (sql: string, values?: unknown[]) => Promise<QueryResultRow[]>;
  stop: () => Promise<void>;
}

/** The server's log and media files go to `outputDirectory`. */
export async function startTestServer(
  outputDirectory: string,
  settings: Record<string, string> = {},
): Promise<TestServer> {
  const mediaDirectory = path.join(outputDirectory, 'media');
  mkdirSync(mediaDirectory, { recursive: true });

  const database = await createTemporaryDatabase('e2e');
  const logFile = openSync(path.join(outputDirectory, 'server.log'), 'w');
  const { apiUrl, stop } = await startDevServer({
    port: await findFreePort(),
    env: {
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      MEDIA_STORE: mediaDirectory,
      ...settings,
    },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);

  const client = new Client(database.url);
  await client.connect();

  return {
    apiUrl,
    mediaDirectory,
    readInbox: () => readInbox(apiUrl),
    waitForCode: (recipient) => waitForCode(apiUrl, recipient),
    queryDatabase: async (sql, values) =>
      (await client.query(sql, values)).rows,
    async stop() {
      await client.end();
      await stop();
      await database.drop();
    },
  };
}
