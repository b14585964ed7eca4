#!/usr/bin/env node
import { InvalidArgumentError, Option, program } from 'commander';
import { isOutage } from './db/outage.js';
import { ApiError, SetupError } from './errors.js';
import { VERSION } from './version.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

// Only the chosen command is loaded, so the small ones start quickly.
const run =
  (file, name) =>
  async (...args) =>
    (await import(`./commands/${file}.js`))[name](...args.slice(0, -1));

function portNumber(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  }
  return Number(text);
}

const option = (flags, description, variable) =>
  new Option(flags, description).env(variable);

const DATA = ['--data <dir>', 'folder of the embedded database'];
const data = () => option(...DATA, 'SCT_DATA').default('data');

const port = () =>
  option('--port <n>', 'port to listen on; 0 picks a free one', 'SCT_PORT')
    .argParser(portNumber)
    .default(8080);

const tenant = () =>
  new Option('--tenant <name>', 'the company, if there is more than one');

program
  .name('sct')
  .description(
    'The track-and-trace server. It uses PostgreSQL if DATABASE_URL is set, and otherwise SQLite.',
  )
  .version(VERSION);

program
  .command('serve')
  .description('run the API, the console at /admin/ and the app at /app/')
  .addOption(data())
  .addOption(port())
  .addOption(option('--host <host>', 'address to listen on', 'SCT_HOST'))
  .addOption(option('--tls-cert <file>', 'PEM certificate', 'SCT_TLS_CERT'))
  .addOption(option('--tls-key <file>', 'its private key', 'SCT_TLS_KEY'))
  .option('--behind-proxy', 'a proxy in front ends TLS')
  .addOption(
    option('--public-url <url>', 'address for invitations', 'SCT_PUBLIC_URL'),
  )
  .addOption(
    option('--log-level <level>', 'least to log', 'SCT_LOG_LEVEL')
      .choices(LOG_LEVELS)
      .default('info'),
  )
  .action(run('serve', 'serve'));

program
  .command('demo')
  .description('run on loopback with a sample company')
  .option(...DATA, '.demo')
  .addOption(port())
  .action(run('demo', 'runDemo'));

program
  .command('tenant')
  .description('manage companies')
  .command('add <name>')
  .description('add a company and its first administrator')
  .option('--admin <username>', "the administrator's username", 'admin')
  .addOption(data())
  .action(run('accounts', 'tenantAdd'));

program
  .command('admin')
  .description('manage administrators')
  .command('reset <username>')
  .description('give an administrator a new password, and enable the account')
  .addOption(data())
  .addOption(tenant())
  .action(run('accounts', 'adminReset'));

program
  .command('config')
  .description("manage a company's settings")
  .command('set <key> <value>')
  .description('change one setting; separate the items of a list with commas')
  .addOption(data())
  .addOption(tenant())
  .action(run('config', 'configSet'));

program
  .command('backup [file]')
  .description('copy the embedded database, also while the server runs')
  .addOption(data())
  .action(run('backup', 'backup'));

program
  .command('sessions')
  .description('manage sessions')
  .command('end')
  .description(
    'after a restore: sign everyone out, and revoke EPCIS tokens and unused invitations',
  )
  .addOption(data())
  .action(run('accounts', 'sessionsEnd'));

/** A sentence for what its reader can put right, and a stack for the rest. */
function explain(error) {
  if (error instanceof SetupError || error instanceof ApiError) {
    return error.message;
  }
  if (error.syscall && error.syscall !== 'connect') {
    return error.message;
  }
  return isOutage(error) || /^SQLITE_(NOTADB|CORRUPT)/.test(error.code)
    ? `The database cannot be used: ${error.message || error.code}`
    : error.stack;
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(`sct: ${explain(error)}`);
  process.exitCode = 1;
}
