/** Plays a track, or pauses it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { player, usePlayer } from './playerStore';
import type { Track } from './playerStore';

type Props = { track: Track; look: 'bare' | 'filled' };

export function PlayButton({ track, look }: Props): ReactElement {
  const { t } = useTranslation();
  const playing = usePlayer(state => state.status === 'playing');
  return (
    <IconButton
      look={look}
      solid
      icon={playing ? 'pause' : 'play'}
      label={t(playing ? 'player.pause' : 'player.play')}
      onPress={() => (playing ? player.pause() : player.play(track))}
    />
  );
}
