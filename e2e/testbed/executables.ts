import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Builds the wireguard-go version that the engine itself depends on. */
export function buildWireGuardGo(): string {
  const executable = path.join(
    REPOSITORY_DIRECTORY,
    'node_modules/.cache/bench/wireguard-go',
  );
  execFileSync(
    'go',
    ['-C', 'engine', 'build', '-o', executable, 'golang.zx2c4.com/wireguard'],
    {cwd: REPOSITORY_DIRECTORY, stdio: 'inherit'},
  );
  return executable;
}
