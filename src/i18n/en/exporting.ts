export const exporting = {
  export: 'Export',
  exportScore: 'Export score',
  cancel: 'Cancel',
  progress: 'Export progress',
  marked:
    'Every file is marked as made with AI, in a form that other apps can read.',
  groups: { audio: 'Audio', score: 'Score', studio: 'Parts' },
  formats: {
    m4a: {
      name: 'M4A',
      about: 'Small, and plays everywhere',
      preparing: 'Preparing the audio',
    },
    flac: {
      name: 'FLAC',
      about: 'Lossless, to keep or publish',
      preparing: 'Preparing the audio',
    },
    wav: {
      name: 'WAV',
      about: 'Lossless, for video and audio editors',
      preparing: 'Preparing the audio',
    },
    pdf: {
      name: 'PDF score',
      about: 'Melody, chords and words, to print',
      preparing: 'Setting the pages',
    },
    tablature: {
      name: 'PDF tablature',
      about: 'The melody for guitar, to print',
      preparing: 'Setting the pages',
    },
    abc: {
      name: 'ABC',
      about: 'The score as text, for notation apps',
      preparing: 'Writing the score',
    },
    stems: {
      name: 'Stems',
      about: 'Vocals and band as two WAV files',
      preparing: 'Recording the vocals and the band apart',
    },
    midi: {
      name: 'MIDI',
      about: 'The melody and every instrument',
      preparing: 'Writing the parts',
    },
    lrc: {
      name: 'LRC',
      about: 'Lyrics timed word by word',
      preparing: 'Timing the words',
    },
  },
  performedAgain: 'Lossless, recorded again from the score',
  untitled: 'Song',
  melody: 'Melody',
  suffix: { vocals: '(vocals)', band: '(band)', tablature: '(tablature)' },
  noSpace:
    'This export needs {{needed}} of free space, and {{free}} is left. Free some space and try again.',
  damaged: 'One of the song’s files is missing or damaged.',
  unfaithful:
    'The compressed copy did not play back as the song, so it was not kept.',
  instrumental:
    'This version is an instrumental, so it has no lyrics and no vocals to export.',
  noFfmpeg:
    'This kind of sound file needs FFmpeg, which isn’t installed. Install ffmpeg, or use WAV or FLAC.',
  cli: {
    tablatureNeedsPdf: '--tablature goes only with --as pdf.',
    outIsFolder: '--out takes the name of a file, not of a folder.',
    exported: 'Exported “{{title}}” to {{out}}',
  },
} as const;
