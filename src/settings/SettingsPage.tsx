/** The frame of Settings and of each page under it. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';
import { TopBar } from '../ui/TopBar';

type Props = { title: string; children: ReactNode };

export function SettingsPage({ title, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen bar={<TopBar onBack={navigation.goBack} />}>
      <ScrollBody>
        <Text type="title" role="heading">
          {title}
        </Text>
        {children}
      </ScrollBody>
    </Screen>
  );
}
