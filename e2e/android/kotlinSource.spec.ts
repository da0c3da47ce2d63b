import {expect, test} from '@playwright/test';
import {spawnSync} from 'node:child_process';
import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

import {REPOSITORY_DIRECTORY} from 'e2e/testbed/executables';

import {KOTLIN_DIRECTORY} from './kotlinDirectory';

const kotlinSource = readdirSync(KOTLIN_DIRECTORY)
  .map(name => readFileSync(path.join(KOTLIN_DIRECTORY, name), 'utf8'))
  .join('\n');

const contract = ts.createSourceFile(
  'contract.ts',
  readFileSync(
    path.join(REPOSITORY_DIRECTORY, 'src/services/nativeSharingModule.ts'),
    'utf8',
  ),
  ts.ScriptTarget.Latest,
  true,
);

function listMembers(typeName: string) {
  const alias = contract.statements
    .filter(ts.isTypeAliasDeclaration)
    .find(({name}) => name.text === typeName);
  return [...(alias!.type as ts.TypeLiteralNode).members];
}

const getName = (member: ts.TypeElement) => member.name!.getText();

const findNames = (source: string, pattern: RegExp) =>
  new Set([...source.matchAll(pattern)].map(([, name]) => name));

/** Returns, for example, `AsyncFunction stopEngine/1`. */
function describeMember(member: ts.TypeElement) {
  if (!ts.isMethodSignature(member)) {
    return `Constant ${getName(member)}/0`;
  }
  const isAsync = member.type!.getText().startsWith('Promise<');
  const kind = isAsync ? 'AsyncFunction' : 'Function';
  return `${kind} ${getName(member)}/${member.parameters.length}`;
}

function describeKotlinDefinitions() {
  const pattern =
    /\b(AsyncFunction|Function|Constant)\("(\w+)"\) \{((?: \w+: \w+,?)*)/g;
  return [...kotlinSource.matchAll(pattern)].map(([, kind, name, list]) => {
    const parameters = list!.match(/: (?!Promise)/g) ?? [];
    return `${kind} ${name}/${parameters.length}`;
  });
}

const expectedEventNames = new Set(
  listMembers('NativeSharingEvents').map(getName),
);

test('passes ktlint', () => {
  const {error, status, stdout} = spawnSync(
    'ktlint',
    ['modules/**/*.kt', 'e2e/**/*.kt'],
    {cwd: REPOSITORY_DIRECTORY, encoding: 'utf8'},
  );
  expect(status, error?.message ?? stdout).toBe(0);
});

test('defines each function of NativeSharingModule, with its arity', () => {
  // Expo supplies addListener.
  const expectedDefinitions = listMembers('NativeSharingModule')
    .filter(member => getName(member) !== 'addListener')
    .map(describeMember);
  expect(describeKotlinDefinitions().sort()).toEqual(
    expectedDefinitions.sort(),
  );
});

test('declares the events of NativeSharingEvents', () => {
  const declaration = kotlinSource.match(/\bEvents\([^)]+\)/)![0];
  expect(findNames(declaration, /"(\w+)"/g)).toEqual(expectedEventNames);
});

test('sends each declared event and no other', () => {
  expect(findNames(kotlinSource, /events\.send\("(\w+)"/g)).toEqual(
    expectedEventNames,
  );
});
