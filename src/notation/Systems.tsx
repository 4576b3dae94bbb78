/** The engraved song as a list of systems that follows playback. A tap on a bar plays from there. */
import { useCallback, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useTiles, type Drawing } from '../motion/useTiles';
import { secondsAt } from '../music/score/time';
import { player } from '../player/playerStore';
import type { WholeSong } from '../storage/records';
import { usePalette } from '../theme/palette';
import { Ink } from './Ink';
import type { Scroll } from './rows';
import { SystemRow } from './SystemRow';
import { useAutoScroll } from './useAutoScroll';

/** How many windows' worth of systems are kept mounted, and how many are mounted at a time. */
const WINDOWS_MOUNTED = 5;
const BATCH = 3;

type Props = { song: WholeSong; scroll: Scroll };

export function Systems({ song, scroll }: Props): ReactElement {
  const { t } = useTranslation();
  const { ink } = usePalette();
  const { rows } = scroll;
  const drawing = useMemo<Drawing>(
    () => ({
      width: scroll.width + 2 * scroll.left,
      height: scroll.height,
      draw: (top, bottom) =>
        scroll.rows
          .filter(row => row.top < bottom && row.top + row.height > top)
          .map(row => (
            <Ink
              key={row.top}
              scroll={scroll}
              row={row}
              top={row.top - top}
              color={ink}
            />
          )),
    }),
    [scroll, ink],
  );
  const tileProps = useTiles(drawing);
  const autoScrollProps = useAutoScroll(scroll);
  const playFrom = useCallback(
    (beat: number) => {
      player.play(song);
      player.seek(secondsAt(song.score, beat));
    },
    [song],
  );

  return (
    <FlatList
      {...tileProps}
      {...autoScrollProps}
      role="region"
      aria-label={t('notation.score')}
      data={rows}
      keyExtractor={row => String(row.top)}
      getItemLayout={(_, index) => ({
        index,
        offset: rows[index].top,
        length: rows[index].height,
      })}
      windowSize={WINDOWS_MOUNTED}
      initialNumToRender={BATCH}
      maxToRenderPerBatch={BATCH}
      renderItem={({ item }) => (
        <SystemRow scroll={scroll} row={item} onPlayFrom={playFrom} />
      )}
    />
  );
}
