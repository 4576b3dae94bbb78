/** `Recognition` on Vision and on ML Kit, with the system's language model where it can see. */
import type { Recognition, TextBox } from '../recognition';
import { absolute } from './files';
import { runSystem } from './system';

const SUBJECT_QUESTION = {
  instructions: 'You describe photos plainly.',
  prompt:
    'What is the main subject of this photo, and where is it? Answer in a few words.',
  maxTokens: 24,
  temperature: 0,
  seed: 1,
};

async function describe(picturePath: string): Promise<string[]> {
  const { availability, seesPictures } = await runSystem('findModel', {
    language: 'en',
  });
  if (availability !== 'available' || !seesPictures) {
    return [];
  }
  const answer = await runSystem('askModel', {
    ...SUBJECT_QUESTION,
    picturePath,
  });
  return answer.kind === 'text' ? [answer.text] : [];
}

/** A recogniser for the wrong script finds fewer letters, and is less sure of them. */
function sureLetters(reading: TextBox[]): number {
  return reading.reduce(
    (sum, box) => sum + box.text.length * box.confidence ** 2,
    0,
  );
}

export const recognition: Recognition = {
  async findText(picture, language) {
    const { readings } = await runSystem('findText', {
      ...picture,
      path: absolute(picture.path),
      language,
    });
    return readings.reduce(
      (best, next) => (sureLetters(next) > sureLetters(best) ? next : best),
      [],
    );
  },
  async findScene(picture) {
    const path = absolute(picture.path);
    const [found, descriptions] = await Promise.all([
      runSystem('findLabels', { ...picture, path }),
      // The labels alone give a subject.
      describe(path).catch(() => []),
    ]);
    return { ...found, descriptions };
  },
};
