export const settings = {
  title: 'Settings',
  opening: 'Opening',
  privacy:
    'Linnet has no account and no tracking. It uploads none of your words, recordings, photos or songs.',
  packs: { title: 'Model packs', about: 'Quality and covers' },
  smartPlaylists: {
    title: 'Smart playlists',
    about: 'Lists that build themselves from hearts and listens',
  },
  storage: {
    title: 'Storage',
    about: 'Space used, and compressing older songs',
  },
  learning: {
    title: 'What the app learns',
    about: 'Switch any of it off, or forget listens',
    promise:
      'Linnet keeps these counts on this device, to put your usual choices first. It builds no profile of you.',
    source: 'Comes from',
    reuse: 'Reused in',
    soFar: 'So far',
    nothing: 'Nothing',
    off: 'Switched off: nothing is recorded or reused.',
    listens_one: '1 listen',
    listens_other: '{{count}} listens',
    warning: 'Linnet starts counting afresh. Your songs stay as they are.',
    confirm: 'Forget',
    keep: 'Keep them',
    forgotten: 'Forgotten',
    style: {
      name: 'Styles',
      source: 'The style of each song that you create.',
      reuse: 'The style field, where they are suggested and found first.',
      forget: 'Forget styles',
      question: 'Forget your styles?',
    },
    sound: {
      name: 'Sounds',
      source: 'The mood, singer and quality of each song that you create.',
      reuse:
        'The Music step, which lists your moods and singers first and starts on your usual quality.',
      forget: 'Forget sounds',
      question: 'Forget your sounds?',
    },
    format: {
      name: 'Formats',
      source: 'The format of each song that you create.',
      reuse: 'The Format step, which lists yours first.',
      forget: 'Forget formats',
      question: 'Forget your formats?',
    },
    listen: {
      name: 'Listens',
      source:
        'Each time you hear {{seconds}} seconds of a song, or half of one under a minute long. What you skip doesn’t count.',
      reuse: 'Sorting by most played, and smart playlists.',
      forget: 'Forget listens',
      question: 'Forget every listen?',
      warning:
        'Every play count goes back to 0, and smart playlists are worked out again. Songs and hearts stay.',
    },
  },
  terms: {
    title: 'Terms and licences',
    about: 'Publishing your songs, and what Linnet is made with',
    licence: 'Licence',
    individuals: {
      name: 'Individuals and musicians',
      text: 'You may publish and monetize the songs that you make with Linnet.',
    },
    companies: {
      name: 'Companies',
      text: 'A company needs a licence from the authors of the models.',
    },
    marker: {
      name: 'Made with AI',
      text: 'Every export carries a machine-readable marker that says so.',
    },
    brought: {
      name: 'What you bring',
      text: 'Words, photos and melodies by other people remain theirs. Publishing a cover may need their permission.',
    },
  },
  accessibility: {
    title: 'Accessibility notes',
    about: 'Screen readers, voice control, text size and motion',
    opening:
      'Linnet follows your device’s own settings, so there is nothing to switch on here.',
    reader: {
      name: 'Screen readers',
      text: 'Every control has a spoken label. Errors and each stage of a song’s making are announced. The waveform is adjustable, five seconds a step, and a song’s long-press menu is also among its actions.',
    },
    voice: {
      name: 'Voice control',
      text: 'Say the words that a control shows. For an icon, say what it does: Play, Next song, Back.',
    },
    text: {
      name: 'Text size',
      text: 'Text grows with the system’s setting, up to the accessibility sizes. Rows become columns and drawings make way.',
    },
    contrast: {
      name: 'Colour and contrast',
      text: 'Text keeps a contrast of at least 4.5 to 1, in light and in dark. Nothing is shown by colour alone: the sung word is bold and underlined.',
    },
    motion: {
      name: 'Reduced motion',
      text: 'Screens and drawings fade, and lyrics and cursors step instead of gliding.',
    },
  },
} as const;
