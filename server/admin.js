import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { createContext } from './src/createContext.js';
import { createSmtpMailer } from './src/mail/smtpMailer.js';
import { ApiError, serializeError } from './src/platform/errors.js';
import { loadSettings } from './src/platform/settings.js';

// Each file in src/commands/ exports `command`: `{ name, usage, argumentCount, options, run }`.
// `run({ positionals, values, settings, openContext })` resolves with the line to print.

const COMMANDS_URL = new URL('./src/commands/', import.meta.url);

function loadCommands() {
  const fileNames = readdirSync(COMMANDS_URL).filter((name) => name.endsWith('Command.js'));
  return Promise.all(fileNames.map(async (name) => (await import(new URL(name, COMMANDS_URL).href)).command));
}

function describeError(error) {
  if (!(error instanceof ApiError)) return error.message;
  const { message, fields } = serializeError(error, 'en');
  return (
    Object.entries(fields)
      .map(([path, text]) => `${path}: ${text}`)
      .join('\n') || message
  );
}

async function runCommand([name, ...args]) {
  const commands = await loadCommands();
  const command = commands.find((candidate) => candidate.name === name);
  const formatUsage = (entry) => `Usage: npm run admin -- ${entry.name} ${entry.usage}`;
  if (!command) throw new Error(commands.map(formatUsage).join('\n'));
  const { positionals, values } = parseArgs({ args, options: command.options, allowPositionals: true });
  if (positionals.length !== command.argumentCount) throw new Error(formatUsage(command));

  const settings = loadSettings();
  let context;
  function openContext() {
    const dependencies = { logger: pino({ level: 'error' }), clock: { now: Date.now }, smsSender: null };
    context = createContext({ ...dependencies, settings, mailer: createSmtpMailer(settings) });
    return context;
  }
  try {
    return await command.run({ positionals, values, settings, openContext });
  } finally {
    await context?.close();
  }
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
