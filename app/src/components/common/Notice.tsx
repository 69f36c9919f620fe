import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, OptionalIcon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Has the screen reader say the notice when it appears. */
  isAnnounced?: boolean;
  onPress?(): void;
}

/** A tinted banner. */
export function Notice({
  title,
  message,
  tone = 'neutral',
  icon = 'info-outline',
  isAnnounced,
  onPress,
}: NoticeProps): ReactElement {
  const { tint, text } = useTheme().colors.tones[tone];
  const sentence = [title, message].filter(Boolean).join('. ');
  useAnnouncement(isAnnounced ? sentence : null);

  const content = (
    <Row
      accessible={!onPress}
      role={isAnnounced && !onPress ? 'alert' : undefined}
      align={onPress ? 'center' : 'flex-start'}
      style={[
        styles.notice,
        onPress && styles.pressableNotice,
        { backgroundColor: tint },
      ]}
    >
      <OptionalIcon name={icon} size={20} color={text} />
      <Column isFlexible>
        {title !== undefined && (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="secondary" tone={tone}>
            {message}
          </AppText>
        )}
      </Column>
      {onPress && <Icon name="chevron-right" color={text} />}
    </Row>
  );
  return onPress ? (
    <Touchable aria-label={sentence} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.control,
  },
  pressableNotice: { minHeight: sizes.touchTarget },
});
