// Writes `server/.sqlx`, or with `--check` fails when it is stale. Needs sqlx-cli.
import { spawnSync } from 'node:child_process';

import { runCargo, runScript } from './support/commands';
import { createTemporaryDatabase } from './support/database';
import { SERVER_DIRECTORY } from './support/environment';

const TARGET_ARGS = ['--workspace', '--all-targets'];

runScript(async () => {
  // Compiles the dependencies offline, or `prepare` would check the job queue's
  // queries against our schema. The status is ignored: a new query of ours fails here.
  spawnSync('cargo', ['check', '--keep-going', ...TARGET_ARGS], {
    cwd: SERVER_DIRECTORY,
  });

  const database = await createTemporaryDatabase('sqlx');
  const options = { env: { DATABASE_URL: database.url } };
  const prepareArgs = ['--workspace', ...process.argv.slice(2)];

  try {
    runCargo(['sqlx', 'migrate', 'run'], options);
    runCargo(
      ['sqlx', 'prepare', ...prepareArgs, '--', ...TARGET_ARGS],
      options,
    );
  } finally {
    await database.drop();
  }
});
