// Starts the dev server and the app's bundler, and stops both together.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { Client } from 'pg';

import { seedAll } from '../dev/seed/seed-all';
import {
  TEST_LOGINS,
  TEST_PASSWORD,
  TEST_REVIEWER,
} from '../dev/test-logins/test-logins';
import { runCargo, runScript } from './support/commands';
import { checkDatabaseConnection, dropDatabase } from './support/database';
import { startDevServer } from './support/dev-server';
import { DATABASE_URL, ROOT_DIRECTORY } from './support/environment';
import { checkPortIsFree, waitUntilResponding } from './support/network';

const API_PORT = Number(process.env.PORT ?? 3000);
const APP_PORT = Number(process.env.APP_PORT ?? 8081);

async function hasUsers(): Promise<boolean> {
  const client = new Client(DATABASE_URL);
  await client.connect();
  const { rowCount } = await client.query('SELECT FROM users LIMIT 1');
  await client.end();

  return rowCount === 1;
}

function printInstructions(): void {
  const emails = Object.values(TEST_LOGINS).map((login) => login.email);

  console.log(`
Ciranda is running. Ctrl-C stops it.

  Desktop                  http://localhost:${APP_PORT}
  Phone app in a browser   http://localhost:${APP_PORT}/phone
  Reviewer console         http://localhost:${APP_PORT}/review
                           (${TEST_REVIEWER.email}, password ${TEST_REVIEWER.password})
  SMS and email inbox      http://localhost:${API_PORT}/dev/inbox

  Test logins: choose one under "Test logins" on the first screen, to read its chats.
  Typing its email and the password ${TEST_PASSWORD} signs in as a new phone.
    ${emails.join('\n    ')}

  On a phone: install a development build ("npx expo run:android --no-bundler" or
  "npx expo run:ios --no-bundler --device"; Expo Go cannot run this app), join this
  computer's network, and open http://<this computer's address>:${APP_PORT} in it.
  The app then uses port ${API_PORT} of the same address. See docs/phone.md.
`);
}

runScript(async () => {
  console.log('Checking PostgreSQL...');
  await checkDatabaseConnection();
  await checkPortIsFree(API_PORT, 'PORT');
  await checkPortIsFree(APP_PORT, 'APP_PORT');

  if (process.argv.includes('--reset')) {
    await dropDatabase(new URL(DATABASE_URL).pathname.slice(1));
  }

  console.log('Building the server. The first build takes a few minutes...');
  runCargo(['build', '--locked', '--package', 'ciranda-dev']);

  console.log('Waiting for the server to migrate the database...');
  const server = await startDevServer({
    port: API_PORT,
    env: { DATABASE_URL },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => void server.stop());
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());

  if (!(await hasUsers())) {
    console.log('Creating the test logins and their data...');
    await seedAll(server.apiUrl);
  }

  console.log('Waiting for the bundler...');
  const expoCli = require.resolve('expo/bin/cli');
  const bundler = spawn(
    process.execPath,
    [expoCli, 'start', 'dev', '--dev-client', '--port', String(APP_PORT)],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_DEV_API_PORT: String(API_PORT),
      },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  process.on('exit', () => bundler.kill());

  await waitUntilResponding(`http://localhost:${APP_PORT}/status`, bundler);
  printInstructions();

  await Promise.race([server.exited, once(bundler, 'exit')]);
  throw new Error('The server or the bundler stopped; see its output above.');
});
