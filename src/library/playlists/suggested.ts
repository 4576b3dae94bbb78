/** The smart playlists that Linnet offers. Once added, each is edited like any other. */
import { i18n } from '../../i18n';
import type { Playlists } from '../../storage/playlists';

export const SUGGESTED = [
  { id: 'mostPlayed', rules: { hearted: false, mostPlayed: true } },
  { id: 'topFavorites', rules: { hearted: true, mostPlayed: true } },
] as const;

export type Suggested = (typeof SUGGESTED)[number];

/** Switching one off removes it, unless the user has put songs in it: then it stays, holding those. */
export async function switchSuggested(
  playlists: Playlists,
  { id, rules }: Suggested,
  smart: boolean,
): Promise<void> {
  const kept = (await playlists.list()).find(playlist => playlist.id === id);
  const songIds = (await playlists.chosenSongs(id)).map(song => song.id);
  if (smart || songIds.length > 0) {
    const name = kept?.name ?? i18n.t(`playlists.smart.${id}`);
    await playlists.save({ id, name, smart, rules }, songIds);
  } else {
    await playlists.remove(id);
  }
}
