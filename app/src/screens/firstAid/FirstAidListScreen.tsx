import {
  listFirstAidTopics,
  searchFirstAid,
  type FirstAidSearchResult,
} from '@farol/core/firstAid';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmergencyButton,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  ScrollBody,
  SearchBar,
} from '../../components/common';
import { PhoneLineGroup } from '../../components/firstAid/PhoneLineGroup';
import { TopicCard } from '../../components/firstAid/TopicCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage } from '../../hooks/useLanguage';

/** Both the First aid tab and a stack screen, which is reachable before onboarding is complete. */
export function FirstAidListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const results = useMemo<FirstAidSearchResult[]>(
    () =>
      isSearching
        ? searchFirstAid(query, language)
        : listFirstAidTopics(language).map(topic => ({ topic, variant: null })),
    [isSearching, language, query],
  );
  useAnnouncement(results.length === 0 ? t('firstAid.noMatch') : null);

  return (
    <Screen title={t('firstAid.title')}>
      <SearchBar
        label={t('firstAid.search')}
        value={query}
        onChangeText={setQuery}
      />
      {/* The key resets the scroll position, so that the best match is in view. */}
      <ScrollBody key={query} keyboardDismissMode="on-drag">
        {results.map(({ topic, variant }) => (
          <TopicCard key={topic.id} topic={topic} variant={variant} />
        ))}
        {results.length === 0 && (
          <EmptyState
            icon="search-off"
            title={t('firstAid.noMatch')}
            message={t('firstAid.noMatchHint')}
          >
            <EmergencyButton />
          </EmptyState>
        )}
        {(!isSearching || results.length === 0) && (
          <>
            <PhoneLineGroup
              title={t('firstAid.phoneAdvice')}
              hasHealthLine
              hasPoisonCentre
            />
            <ListGroup>
              <ListRow
                icon="health-and-safety"
                title={t('guides.title')}
                onPress={() => navigation.navigate('SafetyGuides')}
              />
            </ListGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
