import type {CleanupResult, StartProgress} from 'src/session/session';
import {RESOURCES, type Resource} from 'src/storage/sessionRecord';
import {homeText} from 'src/text/home';

/** `ended` is a cleanup step whose result is known only once all have run. */
export type StepStatus = 'waiting' | 'running' | 'ended' | 'done' | 'failed';

export type Step = {
  label: string;
  status: StepStatus;
  /** Replaces the text of `status`. */
  detail?: string;
};

const START_STEPS: StartProgress['step'][] = [
  'checks',
  'notification',
  'keys',
  'group',
  'tunnel',
];

function getStatus(
  index: number,
  runningIndex: number,
  earlierStatus: StepStatus,
): StepStatus {
  if (index === runningIndex) {
    return 'running';
  }
  return index < runningIndex ? earlierStatus : 'waiting';
}

export function listStartSteps(progress: StartProgress): Step[] {
  const runningIndex = START_STEPS.indexOf(progress.step);
  return START_STEPS.map((step, index) => ({
    label: homeText.startSteps[step],
    status: getStatus(index, runningIndex, 'done'),
    detail:
      progress.step === 'keys' && step === 'keys'
        ? homeText.countKeys(progress.loadedCount, progress.totalCount)
        : undefined,
  }));
}

export function listCleanupSteps(runningStep: Resource): Step[] {
  const runningIndex = RESOURCES.indexOf(runningStep);
  return RESOURCES.map((resource, index) => ({
    label: homeText.cleanupSteps[resource],
    status: getStatus(index, runningIndex, 'ended'),
  }));
}

export function listCleanupResults(results: CleanupResult[]): Step[] {
  return results.map(({resource, failure}) => ({
    label: homeText.cleanupSteps[resource],
    status: failure ? 'failed' : 'done',
  }));
}
