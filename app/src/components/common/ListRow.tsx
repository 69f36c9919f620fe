import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, OptionalIcon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon and the title. */
  tone?: Tone;
}

function RowContent({
  title,
  subtitle,
  icon,
  tone,
}: RowContentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {icon && (
        <OptionalIcon
          name={icon}
          color={tone ? colors.tones[tone].text : colors.primary}
        />
      )}
      <Column isFlexible>
        <AppText variant="bodyStrong" tone={tone}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
    </>
  );
}

function formatRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** Null for an action that opens nothing. */
  trailingIcon?: IconName | null;
}

export function ListRow({
  onPress,
  trailingIcon = 'chevron-right',
  ...content
}: ListRowProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={formatRowLabel(content)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      {trailingIcon && <Icon name={trailingIcon} size={22} />}
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({
  isSelected,
  onPress,
  ...content
}: RadioRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={formatRowLabel(content)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isSelected ? colors.primary : colors.controlBorder}
      />
    </Touchable>
  );
}

interface CheckboxRowProps extends RowContentProps {
  isChecked: boolean;
  onPress(): void;
}

export function CheckboxRow({
  isChecked,
  onPress,
  ...content
}: CheckboxRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={formatRowLabel(content)}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        color={isChecked ? colors.primary : colors.controlBorder}
      />
      <RowContent {...content} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so the track is drawn and not a second, nested control. */
export function SwitchRow({
  isOn,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={formatRowLabel(content)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
}

/** A labelled value on a detail screen. */
export function DetailRow({
  icon,
  label,
  value,
}: DetailRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <OptionalIcon name={icon} size={22} />
      <Column isFlexible>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
  },
}));
