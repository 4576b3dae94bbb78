/** What can be done with a song on Home. */
export const MENU_ITEMS = [
  { name: 'open', icon: 'notebook' },
  { name: 'tags', icon: 'tag' },
  { name: 'playlists', icon: 'list' },
  { name: 'rename', icon: 'pencil' },
  { name: 'delete', icon: 'trash' },
] as const;

export type MenuItem = (typeof MENU_ITEMS)[number]['name'];
