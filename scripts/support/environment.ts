import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY: string = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY: string = path.join(ROOT_DIRECTORY, 'server');

const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');
const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/ciranda_dev';

if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

export const DATABASE_URL: string =
  process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
