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
  denied:
    'Linnet isn’t allowed to use the microphone. Allow it in the system’s settings, or type a sentence.',
  absent: 'No microphone is available. Type a sentence or choose a photo.',
  title: 'Hum',
  source: {
    label: 'A tune',
    hint: 'Hum, sing or whistle it, and it becomes the melody.',
    name: 'Your tune',
    remove: 'Remove tune',
    removeQuestion: 'Remove this tune?',
    removeWarning: 'Its recording is deleted.',
    removeImport: 'Your own file stays where it is.',
    confirmRemove: 'Remove',
    keep: 'Keep it',
  },
  record: {
    above: 'A tune',
    listening: 'Listening',
    title: 'Hum, sing or whistle',
    hint: 'A line or two is enough, and “da da da” gives the clearest notes. The recording stays on this device.',
    action: { idle: 'Record', recording: 'Stop', reading: 'Finding the notes' },
    full: 'The recording stopped at {{max}} seconds.',
    interrupted: 'The recording was interrupted. What came before is kept.',
    keptEarlier: '{{cause}} Your earlier tune is kept.',
  },
  live: 'The pitch and level of your voice',
  found: {
    above: 'The notes found',
    title: 'Is this your tune?',
    notes: '{{count}} notes',
    drawing: 'The tune. It starts {{notes}}.',
    sharp: '{{letter}} sharp',
    flat: '{{letter}} flat',
    play: 'Play notes',
    stop: 'Stop playing',
    unplayable: 'That couldn’t be played. Try again.',
    retake: 'Retake',
    use: 'Use tune',
  },
} as const;
