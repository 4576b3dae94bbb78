export const exporting = {
  noFfmpeg: 'This kind of sound file needs FFmpeg. Install it and try again.',
} as const;
