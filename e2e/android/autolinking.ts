import type {ProjectCopy} from './ProjectCopy';

type ExpoProject = {sourceDir: string; modules: {classifier: string}[]};
type ExpoResolution = {modules: {projects: ExpoProject[]}[]};
type ReactNativeResolution = {
  dependencies: Record<string, {platforms: {android: {sourceDir: string}}}>;
};

async function runAutolinking<Result>(
  project: ProjectCopy,
  command: string,
): Promise<Result> {
  const args = ['expo-modules-autolinking', command, '-p', 'android', '--json'];
  return JSON.parse(await project.runCommand('npx', ...args));
}

export async function listExpoProjects(
  project: ProjectCopy,
): Promise<ExpoProject[]> {
  const {modules} = await runAutolinking<ExpoResolution>(project, 'resolve');
  return modules.flatMap(module => module.projects);
}

/** Returns the Gradle project directory of every linked library. */
export async function listLibraryDirectories(
  project: ProjectCopy,
): Promise<string[]> {
  const {dependencies} = await runAutolinking<ReactNativeResolution>(
    project,
    'react-native-config',
  );
  return [
    ...(await listExpoProjects(project)),
    ...Object.values(dependencies).map(({platforms}) => platforms.android),
  ].map(library => library.sourceDir);
}
