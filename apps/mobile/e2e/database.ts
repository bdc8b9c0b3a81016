import { userInfo } from 'node:os';
import { Client } from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/saybite?sslmode=disable';
const DATABASE_NAME = `saybite_e2e_${process.pid}`;

function buildDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

/** The server's dev entry creates this database and loads the sample dataset into it. */
export const TEST_DATABASE_URL = buildDatabaseUrl(DATABASE_NAME);

export default async function dropTestDatabase() {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  // WITH (FORCE) fails for a role that may not terminate autovacuum. A plain DROP stops it.
  await client.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [DATABASE_NAME],
  );
  await client.query(`DROP DATABASE IF EXISTS ${DATABASE_NAME}`);
  await client.end();
}
