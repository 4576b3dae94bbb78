export const versions = {
  title: 'New version',
  about: 'This version stays. The new one joins it under the same song.',
  writing: 'Writing the score',
  label: 'Version',
  names: {
    original: 'V{{number}} · Original',
    lineEdit: 'V{{number}} · New line {{line}}',
    take: 'V{{number}} · Another take',
    variation: 'V{{number}} · Variation',
    redoFrom: 'V{{number}} · Redone from {{moment}}',
    longer: 'V{{number}} · Longer, {{length}}',
    hq: 'V{{number}} · {{quality}}',
    workshop: 'V{{number}} · Workshop, {{style}}',
    instrumental: 'V{{number}} · Instrumental, {{style}}',
  },
  qualities: { light: 'Light', standard: 'Standard', quality: 'Quality' },
  take: {
    name: 'Another take',
    about: 'The same words and style, with a new melody and chords.',
    aboutHummed: 'Your tune and words, with new chords, solos and playing.',
  },
  variation: {
    name: 'Variation',
    about: 'The same song, with new turns in its melody.',
  },
  redoFrom: {
    name: 'Redo from a moment',
    about: 'Keeps everything up to a moment, and writes the rest again.',
    question: 'Where should the new music start?',
    playhead: 'Where the song is now',
    choice: '{{moment}}, {{line}}',
  },
  longer: {
    name: 'Longer',
    about: 'The same song, with more of it.',
    aboutWithLength: 'The same song, grown from {{before}} to {{after}}.',
  },
  hq: {
    name: 'Higher quality',
    from: {
      light: 'The same song in Standard, with the full band and harmonies.',
      standard:
        'The same song, on the full-size instruments of the Quality pack.',
      quality: 'This version is already at the highest quality.',
    },
    needsPack: 'Higher quality needs a pack',
    ready: 'The Quality pack is installed',
    generate: 'Generate in Quality',
  },
  lacksPack:
    'This version was made in Quality, so new ones need that pack too.',
  workshop: {
    title: 'Workshop',
    above: 'Workshop · same melody',
    style: 'Style',
    tempo: 'Tempo',
    tempoHint:
      '{{min}} to {{max}} BPM. {{style}} is usually {{low}} to {{high}}.',
    voice: 'Voice',
    sung: 'Lyrics on it',
    instrumental: 'Instrumental only',
    instrumentalHint: 'Nobody sings, and an instrument plays the melody.',
    lyrics: 'Lyrics',
    lyricsHint:
      'One line for each line of the melody. Repeats follow by themselves.',
    unchanged: 'Change the style, tempo, voice or lyrics first.',
    generate: 'Generate',
    discardQuestion: 'Discard these lyrics?',
    discardWarning:
      'The words that you typed have not been made into a version.',
    discard: 'Discard',
    keep: 'Keep writing',
  },
  fixedLength:
    'This format is exactly {{max}} seconds long, so it can’t be longer.',
  noRoom: 'This song has no room to grow: its format holds {{max}} seconds.',
  badMoment:
    'Nothing is left to redo there. Choose a moment from 0 to {{max}} seconds.',
  tooSlow:
    'At that tempo the song would outlast the {{seconds}} seconds that its format holds. The slowest that fits is {{min}} BPM.',
  tooFast: 'This melody can’t be sung faster than {{max}} BPM.',
  tooManyLines:
    'These lyrics have {{given}} lines, and the melody has {{max}}. Cut some lines, or make the song longer first.',
  noLines: 'This version is an instrumental, so it has no lines to edit.',
  cli: {
    needsMoment: 'Give --from, the second from which the song is redone.',
    noChange: 'Give --style, --tempo, --lyrics, --instrumental or --sung.',
    onlyFor: '--{{option}} goes only with --kind {{kind}}.',
  },
} as const;
