import {expect, test} from '@playwright/test';
import {spawnSync} from 'node:child_process';
import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

import {REPOSITORY_DIRECTORY} from 'e2e/testbed/executables';

import {KOTLIN_DIRECTORY} from './kotlinDirectory';

const readKotlinFile = (name: string) =>
  readFileSync(path.join(KOTLIN_DIRECTORY, name), 'utf8');

const kotlinSource = readdirSync(KOTLIN_DIRECTORY)
  .map(readKotlinFile)
  .join('\n');

const contractStatements = ['nativeSharingModule.ts', 'sharingBackend.ts']
  .map(name => path.join(REPOSITORY_DIRECTORY, 'src/services', name))
  .flatMap(filePath => {
    const text = readFileSync(filePath, 'utf8');
    return ts.createSourceFile(filePath, text, ts.ScriptTarget.Latest, true)
      .statements;
  });

function listMembers(typeName: string) {
  const alias = contractStatements
    .filter(ts.isTypeAliasDeclaration)
    .find(({name}) => name.text === typeName);
  return [...(alias!.type as ts.TypeLiteralNode).members];
}

const getName = (member: ts.TypeElement) => member.name!.getText();

const getMemberNames = (typeName: string) =>
  new Set(listMembers(typeName).map(getName));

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

const expectedEventNames = getMemberNames('NativeSharingEvents');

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

test('receives the fields of NotificationContent', () => {
  const record = readKotlinFile('NotificationContent.kt');
  expect(findNames(record, /@Field var (\w+)/g)).toEqual(
    getMemberNames('NotificationContent'),
  );
});

for (const [functionName, typeName] of [
  ['getRadioState', 'RadioState'],
  ['describeConnection', 'ConnectionInfo'],
  ['describeGroup', 'GroupInfo'],
  ['describeUpstream', 'Upstream'],
] as const) {
  test(`returns the fields of ${typeName} from ${functionName}`, () => {
    // The entries of the first mapOf after the function's name.
    const pattern = new RegExp(
      `fun ${functionName}\\([^]+?mapOf\\(\\n((?:.+,\\n)+)`,
    );
    const entries = kotlinSource.match(pattern)![1]!;
    expect(findNames(entries, /"(\w+)" to /g)).toEqual(
      getMemberNames(typeName),
    );
  });
}
