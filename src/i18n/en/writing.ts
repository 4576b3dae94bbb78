export const writing = {
  untitled: 'Untitled song',
  nothingToWriteAbout:
    'Say what the song is about, in a sentence or with a photo.',
  briefTooLong:
    'A description can have up to {{max}} characters. Shorten it, or use it as lyrics.',
  unavailable:
    'There is no language model to propose lyrics here. Write or paste your own.',
  refused:
    'The language model won’t write about this. Try other words, or write the lyrics yourself.',
  busy: 'The language model is busy. Try again in a minute, or write the lyrics yourself.',
  timedOut:
    'The language model took too long to answer. Try again, or write the lyrics yourself.',
  malformed:
    'The language model’s answer wasn’t lyrics. Try again, or write them yourself.',
  stopped: 'The proposal was stopped.',
  missingModel: 'There is no language model at {{file}}.',
  unusableModel: 'The language model at {{file}} can’t be used: {{cause}}',
} as const;
