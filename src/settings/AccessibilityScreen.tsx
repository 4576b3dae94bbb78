/** Accessibility notes. Nothing is set here: the app follows the system. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';
import { Passage } from './Passage';
import { SettingsPage } from './SettingsPage';

const NOTES = ['reader', 'voice', 'text', 'contrast', 'motion'] as const;

export function AccessibilityScreen(): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'settings.accessibility',
  });
  return (
    <SettingsPage title={t('title')}>
      <Text>{t('opening')}</Text>
      {NOTES.map(note => (
        <Passage key={note} name={t(`${note}.name`)} text={t(`${note}.text`)} />
      ))}
    </SettingsPage>
  );
}
