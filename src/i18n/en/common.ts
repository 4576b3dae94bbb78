export const common = {
  unexpected: 'Something went wrong: {{cause}}',
} as const;
