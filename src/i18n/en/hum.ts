export const hum = {
  silent:
    'The recording is silent. Come closer to the microphone and try again.',
  noise:
    'The recording holds noise but no tune. Hum a little louder, or somewhere quieter.',
  tooFewNotes_one:
    'Only one note was heard. A tune needs at least {{min}} notes.',
  tooFewNotes_other:
    'Only {{count}} notes were heard. A tune needs at least {{min}}.',
  tooLong: 'The recording is too long. A tune can last up to {{max}} seconds.',
  unreadable:
    'That file is damaged or isn’t audio. Choose a WAV, FLAC, MP3 or M4A.',
  noFfmpeg:
    'Reading M4A needs FFmpeg, which isn’t installed. Install ffmpeg, or give a WAV, FLAC or MP3.',
} as const;
