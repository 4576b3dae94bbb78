export const cli = {
  noSource:
    'There is nothing to sing. Give --text, --lyrics, --photo, --hum or --cover-of.',
  sentenceTooLong:
    '--text takes up to {{max}} characters. Put longer words in a file and give --lyrics.',
  lyricsTooLong: '{{file}} is too long: lyrics take up to {{max}} characters.',
  notText: '{{file}} is not UTF-8 text. Save it as plain text in UTF-8.',
  unreadable: 'Cannot read {{file}} ({{cause}}).',
  unwritable: 'Cannot write to {{file}} ({{cause}}).',
  songExists: '{{file}} already exists. Choose another --out.',
  noModel: 'No language model is installed, so the sentence itself is sung.',
  noModelForPhoto:
    'No language model is installed, so the photo’s subject is sung as it stands.',
  noModelForHum: 'No language model is installed, so the tune is sung to “la”.',
  blankPhoto: 'No subject or verse was recognised in the photo.',
  coverOnly:
    '{{cause}} The photo can only be the cover: give --text or --lyrics too.',
  made: 'Made “{{title}}” in {{out}}',
  stage: {
    composing: 'Composing',
    singing: 'Singing',
    playing: 'Recording the band',
    mixing: 'Mixing',
  },
} as const;
