export const notebook = {
  title: 'Notebook',
  lines: 'Lines on their melody',
  playLine: 'Play line',
  edit: 'Edit',
  idea: 'An idea',
  spoken: {
    playLine: 'Play line {{number}}',
    edit: 'Edit line {{number}}',
    idea: 'An idea for line {{number}}',
    line: 'Line {{number}}: {{text}}. {{notes}}. {{shape}}',
  },
  notes_one: '{{count}} note',
  notes_other: '{{count}} notes',
  syllables_one: '{{count}} syllable',
  syllables_other: '{{count}} syllables',
  shapes: {
    level: 'The tune stays level.',
    rises: 'The tune rises.',
    falls: 'The tune falls.',
    arch: 'The tune rises, then falls.',
    dip: 'The tune falls, then rises.',
  },
  editor: {
    title: 'Line {{number}}',
    words: 'Words',
    count: '{{syllables}} · {{notes}}',
    fit: {
      same: 'The notes stay as they are.',
      split: 'Long notes are split to make room.',
      slurred: 'Some syllables are held over several notes.',
    },
    anotherIdea: 'Another idea',
    thinking: 'Looking for a line that fits',
    undoIdea: 'Undo idea',
    soundsLike: 'Sounds like',
    soundsLikeHint:
      'If a word is sung wrongly, choose it and spell it the way it sounds.',
    respelled: '{{word}} ({{spelling}})',
    spelling: 'Sing “{{word}}” as',
    spellingHint:
      'Such as “shivawn” for Siobhan. The lyrics keep your spelling.',
    save: 'Save',
    saveNote: 'Saving makes a new version and keeps this one.',
    saving: 'Singing the line',
    discardQuestion: 'Discard these changes?',
    discardWarning: 'The line stays as it was.',
    discard: 'Discard',
    keep: 'Keep editing',
  },
  emptyLine: 'There are no words to sing. Write at least one.',
  noSuchLine: 'There is no line {{number}}: the lines run from 1 to {{last}}.',
  noMelody: 'Line {{number}} isn’t sung, so it has no melody to put words on.',
  silentSpelling:
    '“{{spelling}}” has nothing to sing. Spell the word in letters, the way it sounds.',
  noIdea:
    'The language model gave no line that fits these notes. Try again, or write your own.',
  noModel: {
    unsupportedDevice:
      '“An idea” needs a language model, and this device has none.',
    unsupportedLanguage:
      '“An idea” needs a language model that writes in this song’s language.',
    switchedOff:
      '“An idea” needs the language model, which is switched off in the system’s settings.',
    notReady: '“An idea” needs the language model, which isn’t ready yet.',
  },
  cli: {
    noChange:
      'There is nothing to change. Give --text, --idea or --sounds-like.',
    noSuchWord: '--sounds-like names “{{word}}”, which is not in “{{text}}”.',
    noModel:
      '--idea needs a language model for this song’s language, and there is none. Give --text instead.',
    idea: 'Line {{number}} is now: {{text}}',
  },
} as const;
