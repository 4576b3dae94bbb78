export const covers = {
  notHandedOver:
    'The system couldn’t hand that file over. Check that it is on this device and that there is room for it.',
  tooLong: 'That file is too long. A song can last up to {{max}} minutes.',
  silent: 'That recording is silent.',
  noMelody:
    'No melody was found there. It takes a few notes from a singer or a lead instrument.',
  noSpace:
    'Reading this song needs {{needed}} of free space, and {{free}} is left. Free some space and try again.',
  label: 'A song to cover',
  hint: 'Its melody is sung again, with your words and in another style.',
  import: {
    title: 'Import audio',
    heading: 'Bring a song',
    hint: 'Choose an MP3, M4A, FLAC or WAV of up to {{minutes}} minutes. Linnet finds where the singing starts and takes up to {{seconds}} seconds of the melody. You can move that to another part of the song.',
    note: 'The song stays on this device. To publish a cover, you may need its writer’s permission.',
    choose: 'Choose a file',
    again: 'Another file',
    reading: 'Finding the melody',
    cancel: 'Cancel',
    name: 'Imported song',
  },
  capture: {
    title: 'Capture',
    heading: 'Catch a song nearby',
    hint: 'Hold the phone near the loudspeaker while the song is being sung. The recording stays on this device.',
    live: 'The level of the sound',
    name: 'Captured song',
  },
  found: {
    title: 'Is this the melody?',
    use: 'Use melody',
    playOriginal: 'Play song',
    part: '{{from}} to {{to}} of {{length}}',
    map: 'The song’s melody, with the part from {{from}} to {{to}} chosen',
    loading: 'Finding the other parts',
    earlier: 'Earlier part',
    later: 'Later part',
  },
  cli: {
    taken: 'Took the melody from {{from}} s to {{to}} s.',
    fromAlone: '--cover-from needs --cover-of.',
    pastEnd: 'The song lasts {{length}} s, so no tune starts at {{fromSec}} s.',
  },
} as const;
