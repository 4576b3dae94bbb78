export const storage = {
  title: 'Storage',
  measuring: 'Measuring your library',
  used: 'Your library',
  free: 'Free space',
  uses: {
    songs: 'Songs',
    sources: 'Photos and recordings',
    packs: 'Model packs',
    other: 'Scores and working files',
  },
  older: 'Compress older songs',
  about:
    'Songs are kept lossless. As AAC at 256 kbps they take about a third of the space, and you can still export them and make new versions.',
  days: 'Older than, in days',
  daysRule: 'Give a whole number from 0 to {{max}}.',
  plan_zero: 'No lossless song is that old.',
  plan_one: 'Compressing 1 song would free about {{size}}.',
  plan_other:
    'Compressing {{count}} songs, counting each version, would free about {{size}}.',
  compress_zero: 'Nothing to compress',
  compress_one: 'Compress 1 song',
  compress_other: 'Compress {{count}} songs',
  confirm: {
    title_one: 'Compress 1 song?',
    title_other: 'Compress {{count}} songs?',
    message:
      'This frees about {{size}}. Each lossless file is deleted once its compressed copy has been checked, and that can’t be undone.',
    yes: 'Compress',
    no: 'Keep lossless',
  },
  compressing: 'Compressing {{number}} of {{total}}: {{title}}',
  progress: 'Compression progress',
  stay: 'Leaving this screen stops it. The songs that are done stay compressed.',
  stop: 'Stop',
  done_zero: 'No song was changed.',
  done_one: 'Compressed 1 song and freed {{size}}.',
  done_other: 'Compressed {{count}} songs and freed {{size}}.',
  failed_zero: '“{{title}}” was left as it is. {{cause}}',
  failed_one: '“{{title}}” and 1 more song were left as they are. {{cause}}',
  failed_other:
    '“{{title}}” and {{count}} more songs were left as they are. {{cause}}',
  noSpace:
    'Compressing it needs {{needed}} of working space, and {{free}} is left. Free some space and try again.',
} as const;
