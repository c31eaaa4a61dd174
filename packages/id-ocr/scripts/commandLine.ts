import path from 'node:path';

/** npm runs a script in its package's directory and records the user's in INIT_CWD. */
export function resolveUserPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
