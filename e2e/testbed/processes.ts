import type {ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync, readdirSync} from 'node:fs';

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function killProcess(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) {
    child.kill('SIGKILL');
    await once(child, 'exit');
  }
}

/** Resolves with the stdout of `child`, or rejects if its status is not 0. */
export async function collectOutput(child: ChildProcess): Promise<string> {
  let stdout = '';
  let stderr = '';
  child.stdout?.on('data', chunk => (stdout += chunk));
  child.stderr?.on('data', chunk => (stderr += chunk));
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    const commandLine = child.spawnargs.join(' ');
    throw new Error(
      `${commandLine} exited with ${exitCode ?? signal}: ${stderr || stdout}`,
    );
  }
  return stdout;
}

/** Resolves once stdout contains `text`; rejects if `child` exits first. */
export function waitForOutput(
  child: ChildProcess,
  text: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let stdout = '';
    child.stdout?.on('data', chunk => {
      stdout += chunk;
      if (stdout.includes(text)) {
        resolve();
      }
    });
    collectOutput(child).then(
      () => reject(new Error(`Process exited without printing "${text}"`)),
      reject,
    );
  });
}

/** User and system time of all live threads, from the scheduler's clock. */
export function getCpuSeconds(pid: number): number {
  const nanoseconds = readdirSync(`/proc/${pid}/task`)
    .map(thread => readFileSync(`/proc/${pid}/task/${thread}/schedstat`))
    .reduce((sum, schedstat) => sum + parseInt(schedstat.toString(), 10), 0);
  return nanoseconds / 1e9;
}

function readStatusMegabytes(pid: number, field: string): number {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  const kibibytes = parseInt(status.split(`${field}:`)[1]!, 10);
  return (kibibytes * 1024) / 1e6;
}

export function getRssMegabytes(pid: number): number {
  return readStatusMegabytes(pid, 'VmRSS');
}

export function getPeakRssMegabytes(pid: number): number {
  return readStatusMegabytes(pid, 'VmHWM');
}

export function countDescriptors(pid: number): number {
  return readdirSync(`/proc/${pid}/fd`).length;
}
