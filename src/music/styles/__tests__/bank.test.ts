import { openEngine } from '../../../../desktop/engine';
import { newFolder } from '../../../../test/folders';
import { DRUM_KEYS } from '../band';
import { STYLES } from '../catalogue';

test('the engine can play every sound, over its whole range', async () => {
  const engine = openEngine(newFolder());
  const players = STYLES.flatMap(({ band }) => [...band.core, ...band.extras]);
  const bySound = new Map(players.map(player => [player.sound, player]));
  for (const [sound, { role, channel }] of bySound) {
    const part = {
      instrument: sound.instrument,
      channel: { ...sound.channel, ...channel },
      notes: (role === 'drums' ? Object.values(DRUM_KEYS) : sound.range).map(
        pitchMidi => ({ startSec: 0, durSec: 0.1, pitchMidi, velocity: 0.7 }),
      ),
    };
    const clip = {
      seed: 1,
      beatSec: 0.5,
      firstBeatSec: 0,
      roomSec: 0.8,
      parts: [part],
    };
    await expect(engine.play(clip, 'band.clip')).resolves.toBeNull();
  }
});
