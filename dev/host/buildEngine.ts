import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import which from 'which';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const EXECUTABLE_PATH = path.join(
  REPOSITORY_DIRECTORY,
  'node_modules/.cache/dev/tetherline-engine',
);

/**
 * Builds the engine for this computer and resolves its path, unless
 * TETHERLINE_ENGINE names an executable. An error's message is one line.
 */
export async function buildEngine(signal?: AbortSignal): Promise<string> {
  if (process.env.TETHERLINE_ENGINE) {
    return which(path.resolve(process.env.TETHERLINE_ENGINE));
  }
  const goPath = await which('go', {nothrow: true});
  if (!goPath) {
    throw new Error('Go is not installed');
  }
  try {
    await promisify(execFile)(
      goPath,
      ['build', '-trimpath', '-o', EXECUTABLE_PATH, './cmd/tetherline-engine'],
      {
        cwd: path.join(REPOSITORY_DIRECTORY, 'engine'),
        env: {...process.env, CGO_ENABLED: '0'},
        signal,
      },
    );
  } catch (error) {
    const lastLine = String(error).trim().split('\n').at(-1)?.trim();
    throw new Error(`The engine does not build here (${lastLine})`);
  }
  return EXECUTABLE_PATH;
}
