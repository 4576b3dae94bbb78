/** Terms and licences: what may be done with a song, and the licence of each part of the app. */
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../navigation/routes';
import { SPACE } from '../theme/measures';
import { usePageStyle } from '../ui/page';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { ErrorState, Waiting } from '../ui/states';
import { Text } from '../ui/Text';
import { TopBar } from '../ui/TopBar';
import { LinkRow } from './LinkRow';
import { loadNotices, paragraphsOf } from './notices';
import type { Part } from './notices';
import { Passage } from './Passage';

const TERMS = ['individuals', 'companies', 'marker', 'brought'] as const;

export function TermsScreen({
  navigation,
}: ScreenProps<'Terms'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings' });
  const page = usePageStyle();
  const [opened, setOpened] = useState<Part>();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['notices'],
    queryFn: loadNotices,
  });
  return (
    <Screen bar={<TopBar onBack={navigation.goBack} />}>
      <SectionList
        sections={data?.sections ?? []}
        keyExtractor={part => part.name}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={page}
        ListHeaderComponent={
          <View style={styles.terms}>
            <Text type="title" role="heading">
              {t('terms.title')}
            </Text>
            {TERMS.map(term => (
              <Passage
                key={term}
                name={t(`terms.${term}.name`)}
                text={t(`terms.${term}.text`)}
              />
            ))}
            {error && <ErrorState error={error} onRetry={refetch} />}
            {isPending && <Waiting label={t('opening')} />}
          </View>
        }
        renderSectionHeader={({ section }) => (
          <Text type="heading" role="heading" style={styles.section}>
            {section.title}
          </Text>
        )}
        renderItem={({ item: part }) => (
          <LinkRow
            type="body"
            title={part.name}
            about={[part.licence, part.use].filter(Boolean).join(' · ')}
            onPress={() => setOpened(part)}
          />
        )}
      />
      {opened && data && (
        <Sheet visible title={opened.name} onClose={() => setOpened(undefined)}>
          <Passage name={t('terms.licence')} text={opened.licence} />
          {opened.texts
            .flatMap(place => paragraphsOf(data.texts[place]))
            .map((paragraph, index) => (
              <Text key={index} type="note" selectable>
                {paragraph}
              </Text>
            ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  terms: { gap: SPACE.lg, paddingTop: SPACE.sm },
  section: { paddingTop: SPACE.xl, paddingBottom: SPACE.md },
});
