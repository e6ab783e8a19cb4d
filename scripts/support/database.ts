import { randomUUID } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { DATABASE_URL } from './environment';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;

  return url.toString();
}

async function executeAdminStatement(statement: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));

  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    const { host, username } = new URL(DATABASE_URL);

    throw new Error(
      `Cannot use PostgreSQL at ${host} as "${username}" (${String(cause)}). ` +
        'Start it, or set DATABASE_URL in .env to a role that has CREATEDB.',
    );
  } finally {
    await client.end();
  }
}

/** Throws an error that says what to set when PostgreSQL refuses the connection. */
export async function checkDatabaseConnection(): Promise<void> {
  await executeAdminStatement('SELECT 1');
}

export function dropDatabase(name: string): Promise<void> {
  return executeAdminStatement(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}

/** Creates an empty database on the server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(
  purpose: string,
): Promise<TemporaryDatabase> {
  const name = `ciranda_${purpose}_${randomUUID().slice(0, 8)}`;
  await executeAdminStatement(`CREATE DATABASE ${name}`);

  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
