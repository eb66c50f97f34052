import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { waitUntil } from './waitUntil';

export const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../backend');

const PYTHON = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
const HOST = '127.0.0.1';
const NO_LIMIT = '1000000';
const PREPARE_SCRIPT = `
import os
from dev.prerequisites import check_redis, prepare_database
check_redis(os.environ["REDIS_URL"], "TEST_REDIS_URL")
prepare_database(os.environ["DATABASE_URL"], "TEST_DATABASE_URL")
`;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function createEnvironment(processorUrl: string): NodeJS.ProcessEnv {
  const databaseUrl = new URL(
    process.env.TEST_DATABASE_URL ?? 'postgresql://localhost:5432/tolka_test',
  );
  databaseUrl.pathname += '_faults';
  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.TEST_REDIS_URL ?? 'redis://localhost:6379/1',
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_HOST: HOST,
    MAIL_FROM: 'tolka@example.com',
    TRANSCRIPTION_BASE_URL: processorUrl,
    TRANSCRIPTION_MODEL: 'fake',
    CHAT_BASE_URL: processorUrl,
    TRANSLATION_MODEL: 'fake',
    SUMMARY_MODEL: 'fake',
    // These counters are shared between accounts, and outlive a run in Redis.
    SIGNUPS_PER_IP_PER_HOUR: NO_LIMIT,
    SERVER_AUDIO_HOURS_PER_DAY: NO_LIMIT,
  };
}

/** The production API in a child process, on its own database and without a Celery worker. */
export class BackendProcess {
  private child: ChildProcess | null = null;

  private constructor(
    private readonly port: number,
    private readonly environment: NodeJS.ProcessEnv,
  ) {}

  /** Creates and migrates the database. */
  static async create(processorUrl: string): Promise<BackendProcess> {
    const env = createEnvironment(processorUrl);
    await promisify(execFile)(PYTHON, ['-c', PREPARE_SCRIPT], { cwd: BACKEND_DIRECTORY, env });
    return new BackendProcess(await findFreePort(), env);
  }

  get url(): string {
    return `http://${HOST}:${this.port}`;
  }

  async start(): Promise<void> {
    const options = ['--host', HOST, '--port', String(this.port), '--log-level', 'error'];
    const child = spawn(PYTHON, ['-m', 'app', ...options], {
      cwd: BACKEND_DIRECTORY,
      env: this.environment,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    this.child = child;
    await waitUntil('the server to start', async () => {
      if (child.exitCode !== null) throw new Error(`The server exited with ${child.exitCode}`);
      return (await fetch(`${this.url}/health`).catch(() => null))?.ok ?? false;
    });
  }

  async stop(signal: 'SIGKILL' | 'SIGTERM' = 'SIGKILL'): Promise<void> {
    if (this.child?.kill(signal)) await once(this.child, 'exit');
  }

  async measureResidentBytes(): Promise<number> {
    const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', `${this.child?.pid}`]);
    return Number(stdout) * 1024;
  }
}
