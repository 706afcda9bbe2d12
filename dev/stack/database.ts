import { Client, escapeIdentifier } from 'pg';

const CONNECT_TIMEOUT_MS = 5_000;

/** Runs `sql` in the maintenance database of the server at `databaseUrl`. */
async function queryServer(databaseUrl: URL, sql: string): Promise<unknown[]> {
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = 'postgres';
  const client = new Client({
    connectionString: maintenanceUrl.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

export async function isPostgisAvailable(databaseUrl: URL): Promise<boolean> {
  const rows = await queryServer(
    databaseUrl,
    "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'",
  );
  return rows.length > 0;
}

export async function dropDatabase(databaseUrl: URL): Promise<void> {
  const name = escapeIdentifier(databaseUrl.pathname.slice(1));
  await queryServer(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
