import { LANGUAGE_ENDONYMS, LANGUAGES, LOCALE_TAGS } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText, Icon, Row, Touchable } from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';

export function LanguageSelector(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const settings = useStore(useStores().settings);
  return (
    <Row
      role="radiogroup"
      aria-label={t('settings.language')}
      gap="sm"
      isWrapping
    >
      {LANGUAGES.map(language => {
        const isSelected = language === settings.language;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-label={LANGUAGE_ENDONYMS[language]}
            aria-checked={isSelected}
            accessibilityLanguage={LOCALE_TAGS[language]}
            onPress={() => settings.updateSettings({ language })}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon
              name={
                isSelected ? 'radio-button-checked' : 'radio-button-unchecked'
              }
              size={20}
              color={isSelected ? colors.primary : colors.controlBorder}
            />
            <AppText variant="bodyStrong">
              {LANGUAGE_ENDONYMS[language]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    minWidth: '48.5%',
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.tones.primary.tint,
  },
}));
