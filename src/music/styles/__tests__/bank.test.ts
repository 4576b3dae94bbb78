import { openEngine } from '../../../../desktop/engine';
import { newFolder } from '../../../../test/folders';
import { DRUM_KEYS } from '../band';
import { STYLES } from '../catalogue';

test.each(STYLES)(
  'the engine can play every instrument of $id',
  async ({ band }) => {
    const parts = [...band.core, ...band.extras].map(
      ({ role, sound, channel }) => ({
        instrument: sound.instrument,
        channel: { ...sound.channel, ...channel },
        notes: (role === 'drums' ? Object.values(DRUM_KEYS) : sound.range).map(
          pitchMidi => ({ startSec: 0, durSec: 0.1, pitchMidi, velocity: 0.7 }),
        ),
      }),
    );
    const clip = {
      seed: 1,
      beatSec: 0.5,
      firstBeatSec: 0,
      roomSec: band.roomSec,
      parts,
    };
    await expect(
      openEngine(newFolder()).play(clip, 'band.clip'),
    ).resolves.toBeNull();
  },
);
