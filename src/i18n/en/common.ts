export const common = {
  unexpected: 'Something went wrong: {{cause}}',
  appName: 'Linnet',
  back: 'Back',
  close: 'Close',
  retry: 'Try again',
  opening: 'Opening your notebook',
} as const;
