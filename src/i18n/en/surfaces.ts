export const surfaces = {
  paused: 'Paused. Open Linnet to carry on.',
} as const;
