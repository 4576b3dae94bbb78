const REFRAIN =
  'Come home, come home, the tide is turning,\nI left the harbour lantern burning.';

export const STANZAS = [
  'The gulls have gone to sleep at last,\n  the nets are hung — the day is past.',
  REFRAIN,
  '“It’s late,” the old bell tells the bay;\nthe moon will show your boat the way.',
  REFRAIN,
];
export const POEM = STANZAS.join('\n\n');

export const COUPLET =
  'Morning light across the water\nCarry every sailor home';
