import {EventEmitter} from 'eventemitter3';
import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {constants} from 'node:os';
import {createInterface} from 'node:readline';

import type {EngineEvents, EngineHost} from 'dev/nativeModule/engineHost';

const KILL_DELAY_MS = 2000;
const SIGNAL_EXIT_CODE_OFFSET = 128;

/** Runs the engine executable as Android does: no arguments, two pipes. */
export class ChildProcessEngineHost implements EngineHost {
  readonly events = new EventEmitter<EngineEvents>();
  readonly processes = new Map<number, ChildProcess>();

  constructor(private readonly executablePath: string) {}

  async startEngine(processId: number): Promise<void> {
    const child = spawn(this.executablePath, {
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    this.processes.set(processId, child);
    // A write to an exited engine is reported by the close event.
    child.stdin.on('error', () => {});
    createInterface(child.stdout).on('line', line =>
      this.events.emit('engineLine', {processId, line}),
    );
    child.once('close', (status, signal) => {
      this.processes.delete(processId);
      const exitCode = signal
        ? SIGNAL_EXIT_CODE_OFFSET + constants.signals[signal]
        : Number(status);
      this.events.emit('engineExited', {processId, exitCode});
    });
    await once(child, 'spawn');
  }

  writeEngineLine(processId: number, line: string): void {
    this.processes.get(processId)?.stdin?.write(`${line}\n`);
  }

  async stopEngine(processId: number): Promise<void> {
    const child = this.processes.get(processId);
    if (!child) {
      return;
    }
    const killTimeout = setTimeout(() => child.kill('SIGKILL'), KILL_DELAY_MS);
    child.stdin?.end();
    await new Promise(resolve => child.once('close', resolve));
    clearTimeout(killTimeout);
  }

  async stopAllEngines(): Promise<void> {
    const processIds = [...this.processes.keys()];
    await Promise.all(processIds.map(processId => this.stopEngine(processId)));
  }
}
