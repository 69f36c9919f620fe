import {
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_NOTE_LENGTH,
  type SavedPlace,
} from '@farol/core/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStores } from '../../runtime/RuntimeContext';
import { sizes } from '../../theme';
import { Button, FormSheet, TextField } from '../common';
import { useSavedPlace } from './useSavedPlace';

interface SavedPlaceEditorProps {
  savedPlace: SavedPlace;
  onClose(): void;
}

/** Pasted text can contain U+0000, which is invisible and which the server rejects. */
function sanitizeInput(text: string): string {
  return text.replace(/\0/g, '').trim();
}

/** A sheet that renames a saved place, edits its note or deletes it. */
export function SavedPlaceEditor({
  savedPlace,
  onClose,
}: SavedPlaceEditorProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { deletePlace } = useSavedPlace(savedPlace.placeId);
  const [nameInput, setNameInput] = useState(savedPlace.name);
  const [noteInput, setNoteInput] = useState(savedPlace.note ?? '');

  function getLengthError(
    { length }: string,
    maxLength: number,
  ): string | undefined {
    return length > maxLength
      ? t('places.saved.tooLong', { length, maxLength })
      : undefined;
  }

  const name = sanitizeInput(nameInput);
  const note = sanitizeInput(noteInput);
  const nameError =
    name === ''
      ? t('places.saved.nameRequired')
      : getLengthError(name, MAX_PLACE_NAME_LENGTH);
  const noteError = getLengthError(note, MAX_PLACE_NOTE_LENGTH);
  const hasChanges =
    name !== savedPlace.name || note !== (savedPlace.note ?? '');

  function saveChanges(): void {
    stores.savedPlaces
      .getState()
      .updateSavedPlace(savedPlace.placeId, { name, note: note || null });
    onClose();
  }

  function deleteAndClose(): void {
    deletePlace();
    onClose();
  }

  return (
    <FormSheet
      title={t('places.saved.editTitle')}
      hasChanges={hasChanges}
      onClose={onClose}
    >
      <TextField
        label={t('places.saved.name')}
        value={nameInput}
        onChangeText={setNameInput}
        errorMessage={nameError}
      />
      <TextField
        multiline
        label={t('places.saved.note')}
        value={noteInput}
        onChangeText={setNoteInput}
        errorMessage={noteError}
        hint={`${note.length} / ${MAX_PLACE_NOTE_LENGTH}`}
        style={styles.note}
      />
      <Button
        label={t('common.save')}
        isDisabled={Boolean(nameError ?? noteError)}
        onPress={saveChanges}
      />
      <Button
        variant="destructive"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={deleteAndClose}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 2 * sizes.touchTarget, textAlignVertical: 'top' },
});
