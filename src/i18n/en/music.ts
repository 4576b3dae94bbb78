export const music = {
  emptyLyrics: 'There are no words to sing. Write at least one line.',
  lyricsTooLong: 'The lyrics are over {{max}} characters long. Shorten them.',
  emptyTitle: 'Give the song a title.',
  titleTooLong: 'A title can have up to {{max}} characters.',
  badKey: '“{{written}}” is not a key. Try C major, F# minor or Bb.',
  badTempo: 'The tempo must be a whole number from {{min}} to {{max}} BPM.',
  badLength:
    'The length must be a whole number from {{min}} to {{max}} seconds.',
  fixedLength: 'This format is exactly {{max}} seconds long.',
  unknownFormat: 'There is no format called “{{id}}”.',
  unknownMood: 'There is no mood called “{{id}}”.',
  unknownStyle: 'There is no style called “{{id}}”.',
  unknownVoice: 'There is no voice called “{{id}}”.',
  needsMoreTime:
    'These words need {{needed}} seconds, and the song has {{seconds}}. Make it longer or cut some lines.',
  tooManyWords:
    'These words need {{needed}} seconds, and this format holds {{max}}. Cut some lines.',
  excessWords_one: "1 word doesn't fit; shorten the line",
  excessWords_other: "{{count}} words don't fit; shorten the line",
  excessInLine_one:
    "Line {{line}}, “{{start}}…”: 1 word doesn't fit; shorten the line",
  excessInLine_other:
    "Line {{line}}, “{{start}}…”: {{count}} words don't fit; shorten the line",
  unsingableWord:
    '“{{word}}” can’t be sung in this song’s language. Choose its language, or write it in Latin letters, the way it sounds.',
  wordTooLong:
    'The word that starts “{{start}}” is too long to sing. Break it up with spaces.',
} as const;
