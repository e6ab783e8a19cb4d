import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runCargo, runScript } from './support/commands';
import { SERVER_DIRECTORY } from './support/environment';

runScript(async () => {
  const openApiJson = runCargo(
    ['run', '--quiet', '--locked', '--bin', 'ciranda-server', '--', 'openapi'],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );

  await writeFile(path.join(SERVER_DIRECTORY, 'openapi.json'), openApiJson);
});
