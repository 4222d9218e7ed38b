import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNewItemText } from '../../hooks/checklists/useNewItemText.js';
import { MIN_TOUCH_SIZE } from '../../lib/design/metrics.js';
import { MAX_LINE_LENGTH } from '../../lib/storage/fieldSchemas.js';
import { DiscardGuard } from '../forms/DiscardGuard.js';
import { FieldLayout } from '../forms/FieldLayout.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { TextInput } from '../ui/TextInput.js';

const MAX_INPUT_HEIGHT = 112;
const OVERLONG_LINE_ERROR = { message: `checklists.overlongLine:${MAX_LINE_LENGTH}` };

/** `onAdd()` is called before new items are stored. */
export function NewChecklistItemInput({ caseId, autoFocus, onAdd }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const { text, hasOverlongLine, changeText, submitText } = useNewItemText(caseId, onAdd);

  function submitAndFocus() {
    submitText();
    inputRef.current.focus();
  }

  // The input is multiline because a single-line one drops the line breaks of a pasted list.
  // `submitBehavior` makes Return add the item and leave the keyboard open.
  return (
    <FieldLayout error={hasOverlongLine ? OVERLONG_LINE_ERROR : undefined}>
      <Row>
        <View style={layoutStyles.fill}>
          <TextInput
            ref={inputRef}
            label={t('checklists.newItem')}
            placeholder={t('checklists.newItem')}
            value={text}
            isInvalid={hasOverlongLine}
            autoFocus={autoFocus}
            multiline
            submitBehavior="submit"
            returnKeyType="next"
            style={styles.input}
            onChangeText={changeText}
            onSubmitEditing={submitText}
          />
        </View>
        <RoundButton
          variant="primary"
          icon="plus"
          label={t('checklists.add')}
          onPress={submitAndFocus}
        />
      </Row>
      <DiscardGuard isActive={text.trim() !== ''} />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: MAX_INPUT_HEIGHT },
});
