import {EventEmitter} from 'eventemitter3';

import type {Timer} from 'src/services/timer';

import {InMemoryEngine} from './InMemoryEngine';
import type {EngineEvents, EngineHost} from './engineHost';

/** Runs in-memory engines, for tests that control time. */
export class InMemoryEngineHost implements EngineHost {
  readonly events = new EventEmitter<EngineEvents>();
  readonly processes = new Map<number, InMemoryEngine>();
  /** Ports that other programs hold. */
  readonly occupiedPorts = new Set<number>();
  /** How long a line takes to reach an engine. */
  latencyMs = 0;

  constructor(private readonly timer: Timer) {}

  /** The engines that have bound a port. */
  getListeningEngines(): InMemoryEngine[] {
    return [...this.processes.values()].filter(engine => engine.endpoint);
  }

  async startEngine(processId: number): Promise<void> {
    const engine = new InMemoryEngine({
      timer: this.timer,
      writeLine: line => this.events.emit('engineLine', {processId, line}),
      isPortInUse: port =>
        this.occupiedPorts.has(port) ||
        this.getListeningEngines().some(
          ({endpoint}) => endpoint?.listenPort === port,
        ),
    });
    this.processes.set(processId, engine);
  }

  writeEngineLine(processId: number, line: string): void {
    const engine = this.processes.get(processId);
    if (this.latencyMs > 0) {
      this.timer.schedule(this.latencyMs, () => engine?.receiveLine(line));
    } else {
      engine?.receiveLine(line);
    }
  }

  async stopEngine(processId: number): Promise<void> {
    this.endProcess(processId, 0);
  }

  /** Ends every engine as Android's phantom process killer does. */
  killEngines(): void {
    for (const processId of [...this.processes.keys()]) {
      this.endProcess(processId, 137);
    }
  }

  private endProcess(processId: number, exitCode: number): void {
    this.processes.get(processId)?.exit();
    if (this.processes.delete(processId)) {
      this.events.emit('engineExited', {processId, exitCode});
    }
  }
}
