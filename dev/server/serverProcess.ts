import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const MAIN = path.join(import.meta.dirname, '../../server/src/main.ts');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
}

/** Runs a Fastify entry point, by default the production server's, on a free local port. */
export function startServerProcess(
  settings: Record<string, string>,
  main = MAIN,
): Promise<ServerProcess> {
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    SCHEDULED_IMPORTS: 'off',
    ...settings,
  };
  const child = spawn(process.execPath, [main], { env, stdio: ['ignore', 'pipe', 'inherit'] });

  return new Promise((resolve, reject) => {
    const log = createInterface(child.stdout).on('line', (line) => {
      const url = /listening at (http:[\w/.:]+)/.exec(line)?.[1];
      if (url === undefined) return;

      log.close();
      child.stdout.resume();
      resolve({ url, child });
    });
    child.on('exit', () => reject(new Error('The server stopped before it listened.')));
  });
}
