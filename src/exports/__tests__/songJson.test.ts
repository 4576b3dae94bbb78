import { CHORUS, composeScore } from '../../../test/scores';
import { STYLES } from '../../music/styles/catalogue';
import { readSongJson } from '../readSongJson';
import { toSongJson } from '../songJson';

const tune = {
  tempo: 120,
  key: { tonic: 'C', mode: 'major' },
  notes: [60, 62, 64, 65, 67, 65, 64, 60].map((pitchMidi, beat) => ({
    beat,
    beats: 1,
    pitchMidi,
  })),
};

test('a song in any style, or on a hummed tune, is read back as it was written', () => {
  for (const changes of [
    { tune },
    ...STYLES.map(({ id }) => ({ styleId: id })),
  ]) {
    const makings = {
      score: composeScore({ passages: [CHORUS], durationSec: 30, ...changes }),
      quality: 'light',
      gains: { vocalsDb: 3.25, bandDb: -1 },
      about: 'a lantern',
    };
    const text = JSON.stringify(toSongJson(makings));
    expect(readSongJson(`\uFEFF${text}\n`, 'song.json')).toEqual(
      JSON.parse(JSON.stringify(makings)),
    );
  }
});
