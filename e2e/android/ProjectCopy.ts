import {test} from '@playwright/test';
import {spawn} from 'node:child_process';
import {cp, mkdtemp, readFile, rm, symlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {REPOSITORY_DIRECTORY} from 'e2e/testbed/executables';
import {collectOutput} from 'e2e/testbed/processes';

// dev/ and e2e/ are absent, because the release must build without them.
const RELEASE_SOURCES = [
  'app.json',
  'assets',
  'babel.config.js',
  'engine',
  'index.ts',
  'modules',
  'package.json',
  'plugins',
  'scripts',
  'src',
  'tsconfig.json',
];

/** A temporary copy of the release's sources, which a build can write to. */
export class ProjectCopy {
  private directory = '';

  /** Returns a copy that exists while the tests of the calling file run. */
  static createForTestFile(): ProjectCopy {
    const project = new ProjectCopy();
    test.beforeAll(() => project.copySources());
    test.afterAll(() => rm(project.directory, {recursive: true, force: true}));
    return project;
  }

  getPath(relativePath: string): string {
    return path.resolve(this.directory, relativePath);
  }

  readText(relativePath: string): Promise<string> {
    return readFile(this.getPath(relativePath), 'utf8');
  }

  /** Resolves stdout, and rejects if the exit status is not 0. */
  runCommand(command: string, ...args: string[]): Promise<string> {
    return collectOutput(
      spawn(command, args, {
        cwd: this.directory,
        env: {...process.env, CI: '1', EXPO_OFFLINE: '1'},
      }),
    );
  }

  private async copySources(): Promise<void> {
    this.directory = await mkdtemp(path.join(tmpdir(), 'tetherline-android-'));
    for (const name of RELEASE_SOURCES) {
      await cp(path.join(REPOSITORY_DIRECTORY, name), this.getPath(name), {
        recursive: true,
        filter: source => path.basename(source) !== 'jniLibs',
      });
    }
    await symlink(
      path.join(REPOSITORY_DIRECTORY, 'node_modules'),
      this.getPath('node_modules'),
    );
  }
}
