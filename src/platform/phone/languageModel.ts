/** The system's language model: Foundation Models on iOS, Gemini Nano on Android. */
import type { LanguageModel } from '../languageModel';
import { runSystem } from './system';

async function fetchModel(): Promise<void> {
  const { online, metered } = await runSystem('isOnline', {});
  if (online && !metered) {
    await runSystem('fetchModel', {});
  }
}

export const languageModel: LanguageModel = {
  async availability(language) {
    const { availability } = await runSystem('findModel', { language });
    if (availability === 'notReady') {
      // The next question tries again.
      fetchModel().catch(() => {});
    }
    return availability;
  },
  async ask({ answerSoFar = '', prompt, ...question }, signal) {
    const answer = await runSystem(
      'askModel',
      { ...question, prompt: `${prompt}\n\n${answerSoFar}` },
      signal,
    );
    // Neither system lets us start its answer, so it may repeat the start that it was shown.
    return answer.kind === 'text' && answer.text.startsWith(answerSoFar)
      ? { kind: 'text', text: answer.text.slice(answerSoFar.length) }
      : answer;
  },
};
