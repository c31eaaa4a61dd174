import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const appPort = process.env.E2E_APP_PORT ?? '8091';
export const apiAddress = `127.0.0.1:${process.env.E2E_API_PORT ?? '8090'}`;
export const appUrl = `http://localhost:${appPort}`;
export const apiUrl = `http://${apiAddress}`;

/** Uses a server or Metro that is already listening on its port, in place of starting one. */
export const shouldReuseServers = process.env.E2E_REUSE_SERVERS === '1';

/** Serves the last web export, for runs in which only tests or the server changed. */
export const shouldSkipExport = process.env.E2E_SKIP_EXPORT === '1';

/** Returns the URL of the tests' own database on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432');
  url.pathname = process.env.E2E_DATABASE_NAME ?? 'miyar_e2e';
  return url.href;
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}
