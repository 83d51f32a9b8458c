import { randomUUID } from 'node:crypto';

import pg from 'pg';

/** A PostgreSQL on which tests may create databases. Without it, they use the embedded one. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createScratchDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}
