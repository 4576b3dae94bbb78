/** The pages under Settings, in order. */
export const PAGES = [
  { route: 'Packs', words: 'packs' },
  { route: 'Learning', words: 'learning' },
  { route: 'SmartPlaylists', words: 'smartPlaylists' },
  { route: 'Storage', words: 'storage' },
  { route: 'Terms', words: 'terms' },
  { route: 'Accessibility', words: 'accessibility' },
] as const;
