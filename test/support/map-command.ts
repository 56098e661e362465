import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs `npm run map:add`, and returns its output. Rejects with `stderr` when it fails. */
export async function runMapAdd(databaseUrl: string, ...commandArguments: string[]): Promise<string> {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'map:add', '--', ...commandArguments],
    { env },
  );
  return stdout;
}
