import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { createConnectionError } from '../backend/src/database/connection-error';
import { getErrorCode } from '../backend/src/error-code';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE_CODE = '3D000';

/** DATABASE_URL, or `hoverbook_dev` on the local server as the current user. */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = new URL('postgres://localhost/hoverbook_dev');
  url.username = userInfo().username;
  // A default installation asks for a password over TCP, but not over its Unix socket.
  const socketDirectory = SOCKET_DIRECTORIES.find(path => existsSync(`${path}/.s.PGSQL.5432`));
  if (socketDirectory) url.searchParams.set('host', socketDirectory);
  return url.href;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function queryDatabase(databaseUrl: string, sql: string, parameters?: unknown[]) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (getErrorCode(error) !== UNKNOWN_DATABASE_CODE) throw createConnectionError(error);
    await queryDatabase(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Creates an empty database with a unique name on the development server, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseName = `hoverbook_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
