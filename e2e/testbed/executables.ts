import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

const OUTPUT_DIRECTORY = path.join(
  REPOSITORY_DIRECTORY,
  'node_modules/.cache/testbed',
);

function buildGoExecutable(name: string, goPackage: string): string {
  const executable = path.join(OUTPUT_DIRECTORY, name);
  execFileSync(
    'go',
    ['build', '-trimpath', '-ldflags=-s -w', '-o', executable, goPackage],
    {
      cwd: path.join(REPOSITORY_DIRECTORY, 'engine'),
      env: {...process.env, CGO_ENABLED: '0'},
      stdio: 'inherit',
    },
  );
  return executable;
}

/** Builds the engine, unless TETHERLINE_ENGINE names an executable to test. */
export function buildEngine(): string {
  const executable = process.env.TETHERLINE_ENGINE;
  return executable
    ? path.resolve(executable)
    : buildGoExecutable('tetherline-engine', './cmd/tetherline-engine');
}

/** Builds the wireguard-go version that the engine itself depends on. */
export function buildWireGuardGo(): string {
  return buildGoExecutable('wireguard-go', 'golang.zx2c4.com/wireguard');
}
