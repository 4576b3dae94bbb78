/** The interface's wording. It has no React in it, so the command line words its messages here too. */
import { createInstance } from 'i18next';
import { Problem } from '../problem';
import { toStorageProblem } from '../storage/errors';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing here is rendered as HTML.
  interpolation: { escapeValue: false },
});

export function describeError(error: unknown): string {
  const problem = error instanceof Problem ? error : toStorageProblem(error);
  if (problem) {
    const { key, values } = problem;
    return i18n.t(key, { ...values, defaultValue: key });
  }
  return i18n.t('common.unexpected', {
    cause: error instanceof Error ? error.message : String(error),
  });
}
