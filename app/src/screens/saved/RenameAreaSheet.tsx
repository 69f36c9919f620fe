import {
  MAX_AREA_LABEL_LENGTH,
  watchedAreaSchema,
  type WatchedArea,
} from '@farol/core/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  Notice,
  TextField,
} from '../../components/common';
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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const label = watchedAreaSchema.shape.label.safeParse(input).data;
  const hasUnsavedText = !['', watchedArea.label].includes(input.trim());

  function saveLabel(): void {
    if (label !== undefined) {
      updateWatchedArea(watchedArea.id, { label });
      onClose();
    }
  }

  return (
    <BottomSheet
      title={t('saved.rename')}
      onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}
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
      {isConfirmingDiscard && (
        <Notice isAnnounced message={t('saved.unsavedName')} />
      )}
      <Button
        label={t('common.save')}
        isDisabled={label === undefined}
        onPress={saveLabel}
      />
      {isConfirmingDiscard && (
        <Button
          variant="destructive"
          label={t('saved.discard')}
          onPress={onClose}
        />
      )}
    </BottomSheet>
  );
}
