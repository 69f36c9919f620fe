import type { QuietHours } from '@farol/core/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BottomSheet,
  Button,
  Column,
  Notice,
  Row,
  Touchable,
} from '../../components/common';
import { createThemedStyles, radii, sizes } from '../../theme';

const HOURS = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
);
const MINUTES = ['00', '15', '30', '45'];

interface OptionGridProps {
  label: string;
  options: string[];
  selectedOption: string;
  onSelect(option: string): void;
}

function OptionGrid({
  label,
  options,
  selectedOption,
  onSelect,
}: OptionGridProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Row role="radiogroup" aria-label={label} isWrapping style={styles.grid}>
        {options.map(option => {
          const isSelected = option === selectedOption;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${label} ${option}`}
              aria-checked={isSelected}
              onPress={() => onSelect(option)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'text'}
              >
                {option}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

interface QuietTimeSheetProps {
  quietHours: QuietHours;
  field: keyof QuietHours;
  onSave(quietHours: QuietHours): void;
  onClose(): void;
}

/** Edits the start or the end of the quiet hours. */
export function QuietTimeSheet({
  quietHours,
  field,
  onSave,
  onClose,
}: QuietTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [hour, setHour] = useState(quietHours[field].slice(0, 2));
  const [minute, setMinute] = useState(quietHours[field].slice(-2));
  const draft = { ...quietHours, [field]: `${hour}:${minute}` };
  const isEmptyPeriod = draft.startTime === draft.endTime;
  return (
    <BottomSheet
      title={`${t(`notifications.quietHours.${field}`)} ${draft[field]}`}
      onClose={onClose}
    >
      <OptionGrid
        label={t('notifications.quietHours.hour')}
        options={HOURS}
        selectedOption={hour}
        onSelect={setHour}
      />
      <OptionGrid
        label={t('notifications.quietHours.minute')}
        options={MINUTES}
        selectedOption={minute}
        onSelect={setMinute}
      />
      {isEmptyPeriod && (
        <Notice
          isAnnounced
          tone="red"
          message={t('notifications.quietHours.sameTime')}
        />
      )}
      <Button
        label={t('common.save')}
        isDisabled={isEmptyPeriod}
        onPress={() => onSave(draft)}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    gap: 0,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  option: {
    flexBasis: '16%',
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
