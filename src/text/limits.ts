export const limitsText = {
  title: 'Limits',
  describeClient: (name: string): string =>
    `For ${name}. Changes apply right away, also while sharing.`,
  speed: {
    title: 'Speed limit',
    caption: 'Keeps this client from slowing the others.',
    amountLabel: 'Maximum speed',
    unitLabel: 'Speed unit',
    hint: 'For download and upload each. HD video needs about 5 Mbps.',
  },
  data: {
    title: 'Data limit',
    caption: 'Pauses this client until you resume it.',
    amountLabel: 'Data per session',
    unitLabel: 'Data unit',
    hint: 'Download plus upload. The count restarts each time you start sharing.',
  },
  saved: 'Limits saved',
};
