import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from './freePort';

export interface ServerProcess {
  url: string;
  pid: number;
  startMs: number;
  /** All that it has printed. */
  output(): string;
  /** Answers with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a Node program, by default the built server, on a free loopback port until it says "ready". */
export async function startProcess(
  settings: NodeJS.ProcessEnv,
  args: string[] = ['bin/school-hr.js', 'serve'],
  cwd?: string,
): Promise<ServerProcess> {
  const PORT = settings.PORT ?? String(await freePort());
  const began = performance.now();
  const child = spawn(process.execPath, args, { cwd, env: { ...settings, PORT } });
  const exited = once(child, 'close');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    child.stderr.on('data', text => (output += text));
    child.stdout.on('data', text => (output += text).includes(' ready ') && resolve());
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  return {
    url: `http://127.0.0.1:${PORT}`,
    pid: child.pid ?? 0,
    startMs: performance.now() - began,
    output: () => output,
    async stop(signal) {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
