import { execFile } from 'node:child_process';
import path from 'node:path';

/** Runs `npm run admin` on the data of a test server. Resolves with `{ exitCode, output }`. */
export function runAdminCommand({ settings }, commandArguments, environment) {
  const env = {
    DATA_DIR: settings.dataDirectory,
    PUBLIC_URL: settings.publicUrl,
    SMTP_URL: settings.smtpUrl,
    MAIL_FROM: settings.mailFrom,
    ...environment,
  };
  const nodeArguments = [path.join(import.meta.dirname, '../admin.js'), ...commandArguments];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env, cwd: settings.dataDirectory }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}
