import { runCargo, runScript } from './support/commands';
import { checkDatabaseConnection } from './support/database';

runScript(async () => {
  await checkDatabaseConnection();
  runCargo(['test', '--workspace', '--locked', ...process.argv.slice(2)]);
});
