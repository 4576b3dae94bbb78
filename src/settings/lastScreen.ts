/** Which of the screens that were open at the last launch are opened again. */
import type { Library } from '../storage/library';
import type { Flags } from './flags';
import { PAGES } from './pages';

type Screens = Flags['openScreens'];

const SETTINGS: string[] = ['Settings', ...PAGES.map(({ route }) => route)];

/**
 * Home, and over it each screen up to the first that can't simply be shown again: a deleted song,
 * an empty draft, a job, or a form or recording whose contents are gone. A song opens in silence.
 */
export async function screensToReopen(
  saved: Screens,
  library: Pick<Library, 'getSong'>,
  hasDraft: boolean,
): Promise<Screens> {
  const screens: Screens = [{ name: 'Home' }];
  for (const { name, params = {} } of saved) {
    const { songId = '', notebook } = params;
    if (SETTINGS.includes(name) || (name === 'Create' && hasDraft)) {
      screens.push({ name });
    } else if (
      name === 'Song' &&
      (await library.getSong(songId).catch(() => false))
    ) {
      screens.push({ name, params: { songId, notebook, quiet: true } });
    } else {
      break;
    }
  }
  return screens;
}
