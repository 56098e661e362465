import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export interface BuiltServer {
  url: string;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

export function createProductionSettings(databaseUrl: string, smtpUrl: string, filesDirectory: string) {
  return {
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Basswood <basswood@example.com>',
    FILES_DIRECTORY: filesDirectory,
  };
}

/** Runs a distribution with only the variables in `settings`. Rejects with its stderr if it exits at start. */
export async function startBuiltServer(
  distributionDirectory: string,
  settings: Record<string, string>,
): Promise<BuiltServer> {
  const child = spawn(process.execPath, [join(distributionDirectory, 'server.mjs')], {
    cwd: distributionDirectory,
    env: { PORT: '0', ...settings },
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const errorOutput = text(child.stderr);

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const logEntry = JSON.parse(line);
      if (logEntry.msg === 'Listening') resolve(logEntry.port);
    });
    void exitCode.then(async (code) => reject(new Error(`Exit code ${code}: ${await errorOutput}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
