export const player = {
  opening: 'Opening the song',
  cover: 'Cover',
  particulars: '{{key}} · {{tempo}} BPM',
  lyrics: 'Lyrics',
  playFromLine: 'Plays from this line',
  play: 'Play',
  pause: 'Pause',
  previousLine: 'Previous line',
  nextLine: 'Next line',
  position: 'Position',
  positionValue: '{{position}} of {{duration}}',
  versions: {
    label: 'Version',
    original: 'V{{number}} · Original',
    lineEdit: 'V{{number}} · New line {{line}}',
  },
  failed: 'This song’s audio couldn’t be played. Press Play to try again.',
} as const;
