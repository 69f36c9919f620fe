import { LOCALE_TAGS, type Language, type WarningItem } from '@farol/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  Section,
} from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';

interface Description {
  text: string;
  language: 'pt' | 'en';
}

/** Returns the source's text in `language` if there is one, and otherwise the original followed by the English. */
export function listDescriptions(
  { text, englishText }: WarningItem,
  language: Language,
): Description[] {
  const candidates: Description[] = [
    { text, language: 'pt' },
    { text: englishText ?? '', language: 'en' },
  ];
  const descriptions = candidates.filter(
    description => description.text !== '',
  );
  const matchingDescription = descriptions.find(
    description => description.language === language,
  );
  return matchingDescription ? [matchingDescription] : descriptions;
}

function DescriptionText({ text, language }: Description): ReactElement {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  return (
    <Column gap="xs">
      {language !== appLanguage && (
        <Badge
          icon="translate"
          label={t(
            language === 'pt'
              ? 'common.originalLanguage'
              : 'alertDetail.sourceEnglish',
          )}
        />
      )}
      <AppText selectable accessibilityLanguage={LOCALE_TAGS[language]}>
        {text}
      </AppText>
    </Column>
  );
}

export function WarningDescription({
  warning,
}: {
  warning: WarningItem;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isOriginalExpanded, setIsOriginalExpanded] = useState(false);
  const descriptions = listDescriptions(warning, useLanguage());
  if (descriptions.length === 0) {
    return null;
  }

  const isOriginalOmitted =
    warning.text !== '' &&
    !descriptions.some(({ language }) => language === 'pt');
  const omittedOriginal = isOriginalExpanded ? (
    <DescriptionText text={warning.text} language="pt" />
  ) : (
    <Button
      variant="text"
      icon="translate"
      label={t('alertDetail.showOriginal')}
      onPress={() => setIsOriginalExpanded(true)}
    />
  );
  return (
    <Section title={t('alertDetail.description')}>
      <Card>
        <Column gap="md">
          {descriptions.map(description => (
            <DescriptionText key={description.language} {...description} />
          ))}
          {isOriginalOmitted && omittedOriginal}
        </Column>
      </Card>
    </Section>
  );
}
