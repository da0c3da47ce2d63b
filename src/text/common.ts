import type {Band} from 'src/services/sharingBackend';

export const commonText = {
  appName: 'Tetherline',
  acknowledge: 'OK',
  back: 'Back',
  cancel: 'Cancel',
  dismiss: 'Dismiss',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  start: 'Start',
  stop: 'Stop',
  formatBand: (band: Band): string => `${band} GHz`,
  joinFacts: (...facts: string[]): string => facts.join(' · '),
  discardDialog: {
    title: 'Discard your changes?',
    message: 'What you changed on this screen hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
};
