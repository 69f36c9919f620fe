import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, IconCircle, type IconName } from './Icon';
import { Column, Row } from './Stack';

interface IconRowProps {
  icon: IconName;
  iconSize?: number;
  tone?: Tone;
  align?: 'center' | 'flex-start';
  trailingIcon?: IconName;
  children?: ReactNode;
}

/** An icon in a circle beside a column of text. Large text takes the icon's width too. */
export function IconRow({
  icon,
  iconSize,
  tone,
  align,
  trailingIcon,
  children,
}: IconRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row align={align}>
      {!isLargeText && <IconCircle name={icon} tone={tone} size={iconSize} />}
      <Column gap="xs" isFlexible>
        {children}
      </Column>
      {trailingIcon && <Icon name={trailingIcon} size={22} />}
    </Row>
  );
}

interface CardHeadingProps extends IconRowProps {
  title: string;
  /** `section` and `title` are headings for a screen reader. */
  variant?: 'cardTitle' | 'section' | 'title';
  /** At the end of the title's line, or under the title if it does not fit. */
  badge?: ReactNode;
  subtitle?: string;
}

export function CardHeading({
  title,
  variant = 'cardTitle',
  badge,
  subtitle,
  children,
  ...rowProps
}: CardHeadingProps): ReactElement {
  return (
    <IconRow iconSize={variant === 'title' ? 56 : undefined} {...rowProps}>
      <Row gap="xs" isWrapping style={styles.titleRow}>
        <AppText
          role={variant === 'cardTitle' ? undefined : 'heading'}
          variant={variant}
        >
          {title}
        </AppText>
        {badge}
      </Row>
      {subtitle !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      )}
      {children}
    </IconRow>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
});
