import {type ChildProcess, type SpawnOptions, spawn} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {HostSockets} from './HostSockets';
import {DNS_SERVER} from './addresses';
import {REPOSITORY_DIRECTORY} from './executables';
import {collectOutput, killProcess, waitForOutput} from './processes';

/** The Flags column of /proc/net/unix after listen(). */
const LISTENING_FLAGS = '00010000';

const NAMESPACE_SCRIPT = `
  set -e
  mount -t tmpfs tmpfs /run
  resolver_file=$(readlink -m /etc/resolv.conf)
  [ -e "$resolver_file" ] || install -D /dev/null "$resolver_file"
  echo nameserver ${DNS_SERVER.address} > /run/resolv.conf
  mount --bind /run/resolv.conf "$resolver_file"
  ip link set lo up
  echo ready
  exec cat
`;

/**
 * A network namespace with a private /run and /etc/resolv.conf.
 *
 * The namespace has no name, so concurrent runs cannot collide. It lasts as
 * long as the processes in it, and the kernel kills those when this process
 * exits, however it exits.
 */
export class Host {
  readonly sockets = new HostSockets(() =>
    this.spawn(
      ['node', '--import', 'tsx', path.join(__dirname, 'socketFactory.ts')],
      {stdio: ['ignore', 'inherit', 'inherit', 'ipc']},
    ),
  );
  private readonly children = new Set<ChildProcess>();

  private constructor(private readonly namespaceProcess: ChildProcess) {}

  static async create(): Promise<Host> {
    const namespaceProcess = spawn('unshare', [
      ...['--net', '--mount'],
      ...['sh', '-c', NAMESPACE_SCRIPT],
    ]);
    await waitForOutput(namespaceProcess, 'ready');
    return new Host(namespaceProcess);
  }

  /** Identifies the namespace to `ip link ... netns`. */
  get pid(): number {
    return this.namespaceProcess.pid!;
  }

  /** A command prefix that enters the namespace and keeps the process ID. */
  private get commandPrefix(): string[] {
    return [
      ...['nsenter', `--target=${this.pid}`, '--net', '--mount'],
      ...['env', `--chdir=${REPOSITORY_DIRECTORY}`],
      ...['setpriv', '--pdeathsig=KILL'],
    ];
  }

  spawn(command: string[], options: SpawnOptions = {}): ChildProcess {
    const [executable, ...args] = [...this.commandPrefix, ...command];
    return this.adoptProcess(spawn(executable!, args, options));
  }

  /** Runs `command` in a PID namespace, so that its descendants end with it. */
  spawnTree(command: string[]): ChildProcess {
    return this.spawn(['unshare', '--pid', '--kill-child', ...command]);
  }

  /** Ends `child` when this host closes. */
  adoptProcess(child: ChildProcess): ChildProcess {
    this.children.add(child);
    return child.once('exit', () => this.children.delete(child));
  }

  /** Runs a shell script that stops at its first error, and returns stdout. */
  runScript(script: string): Promise<string> {
    return collectOutput(this.spawn(['sh', '-ec', script]));
  }

  /** Writes a file to the private /run and returns its path on this host. */
  writeFile(name: string, content: string, mode: number = 0o600): string {
    writeFileSync(this.getOutsidePath(name), content, {mode});
    return `/run/${name}`;
  }

  hasUnixListener(fileName: string): boolean {
    return readFileSync(`/proc/${this.pid}/net/unix`, 'utf8')
      .split('\n')
      .map(line => line.split(/ +/))
      .some(
        ([, , , flags, , , , socketPath = '']) =>
          flags === LISTENING_FLAGS && path.basename(socketPath) === fileName,
      );
  }

  /**
   * Returns the path of a script that runs `executable` on this host, for
   * libraries that start a process themselves.
   */
  createLauncher(executable: string): string {
    const name = `${path.basename(executable)}-launcher`;
    const command = [...this.commandPrefix, executable]
      .map(argument => `'${argument.replaceAll("'", `'"'"'`)}'`)
      .join(' ');
    this.writeFile(name, `#!/bin/sh\nexec ${command} "$@"\n`, 0o700);
    return this.getOutsidePath(name);
  }

  async close(): Promise<void> {
    this.sockets.closeAll();
    await Promise.all([...this.children].map(killProcess));
    await killProcess(this.namespaceProcess);
  }

  private getOutsidePath(name: string): string {
    return `/proc/${this.pid}/root/run/${name}`;
  }
}
