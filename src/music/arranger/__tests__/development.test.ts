import { play, within } from '../../../../test/arrangements';
import { composeScore } from '../../../../test/scores';
import { spanOf } from '../../score/time';

test.each(['pop', 'folk', 'house'])(
  'a 360 s %s song has at least four different line-ups in its choruses',
  async styleId => {
    const score = composeScore({ styleId, durationSec: 360 });
    const { parts } = await play(score);

    const lineUps = score.sections
      .filter(({ kind }) => kind === 'chorus')
      .map(chorus =>
        parts
          .filter(
            ({ notes }) => within(notes, spanOf(score, chorus)).length > 0,
          )
          .map(({ name }) => name)
          .join(),
      );

    expect(new Set(lineUps).size).toBeGreaterThanOrEqual(4);
  },
);
