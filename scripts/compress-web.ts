// Writes a Brotli copy beside each script and font of the web build, for the server to send.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';

import { runScript } from './support/commands';
import { ROOT_DIRECTORY } from './support/environment';

const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/web');
const COMPRESSIBLE_EXTENSIONS = ['.css', '.js', '.ttf'];
/** Qualities 10 and 11 take many times longer. */
const BROTLI_QUALITY = 9;

runScript(async () => {
  for (const name of await readdir(WEB_DIRECTORY, { recursive: true })) {
    if (COMPRESSIBLE_EXTENSIONS.includes(path.extname(name))) {
      const filePath = path.join(WEB_DIRECTORY, name);
      const compressed = brotliCompressSync(await readFile(filePath), {
        params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
      });
      await writeFile(`${filePath}.br`, compressed);
    }
  }
});
