import {
  MAX_AREA_LABEL_LENGTH,
  watchedAreaSchema,
  type WatchedArea,
} from '@farol/core/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormSheet, TextField } from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';

interface RenameAreaSheetProps {
  watchedArea: WatchedArea;
  onClose(): void;
}

export function RenameAreaSheet({
  watchedArea,
  onClose,
}: RenameAreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const { updateWatchedArea } = useStores().watchedAreas.getState();
  const [input, setInput] = useState(watchedArea.label);
  const label = watchedAreaSchema.shape.label.safeParse(input).data;
  const hasUnsavedText = !['', watchedArea.label].includes(input.trim());

  function saveLabel(): void {
    if (label !== undefined) {
      updateWatchedArea(watchedArea.id, { label });
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('saved.rename')}
      hasChanges={hasUnsavedText}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        label={t('saved.name')}
        hint={t('saved.nameHint')}
        errorMessage={
          label === undefined
            ? t('saved.invalidName', { maxLength: MAX_AREA_LABEL_LENGTH })
            : undefined
        }
        value={input}
        onChangeText={setInput}
        onSubmitEditing={saveLabel}
      />
      <Button
        label={t('common.save')}
        isDisabled={label === undefined}
        onPress={saveLabel}
      />
    </FormSheet>
  );
}
