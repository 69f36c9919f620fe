import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  createThemedStyles,
  fonts,
  getMaxFontScale,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column } from './Stack';
import { TopToolbar } from './Toolbar';

/** The bare input. It needs an `aria-label`. */
export function Input({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      maxFontSizeMultiplier={getMaxFontScale('body')}
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  hint?: string;
}

export function TextField({
  label,
  errorMessage,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const footnote = errorMessage ?? hint;
  useAnnouncement(errorMessage ?? null);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Input
        aria-label={label}
        {...inputProps}
        style={[errorMessage !== undefined && styles.invalidInput, style]}
      />
      {footnote !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          tone={errorMessage ? 'red' : undefined}
        >
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.search}>
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        // The placeholder is the only label, and it cannot wrap.
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.searchInput, value !== '' && styles.clearableInput]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

/** A `SearchField` that is fixed under the header. */
export function SearchBar(props: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <TopToolbar>
      <View style={styles.searchBar}>
        <SearchField {...props} />
      </View>
    </TopToolbar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  invalidInput: { borderColor: colors.emergency },
  search: { justifyContent: 'center' },
  searchBar: { paddingHorizontal: spacing.base, paddingVertical: spacing.sm },
  searchInput: { paddingLeft: 44 },
  clearableInput: { paddingRight: sizes.touchTarget },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
