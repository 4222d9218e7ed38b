import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { useCommit } from '../../hooks/useCommit.js';
import { newChecklistItemSchema } from '../../lib/checklists/checklistItemSchema.js';
import { addChecklistItems } from '../../lib/checklists/checklistOperations.js';
import { FieldLayout } from '../forms/FieldLayout.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { TextInput } from '../ui/TextInput.js';

export function NewChecklistItemInput({ caseId, autoFocus }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const [text, setText] = useState('');
  const result = v.safeParse(newChecklistItemSchema, { text });
  const error = text.trim() === '' ? undefined : result.issues?.[0];

  // The input clears before the commit, so that the next item can be typed at once.
  async function addItem() {
    if (!result.success) {
      return;
    }
    setText('');
    if (!(await commit(addChecklistItems, { caseId, texts: [text] }))) {
      setText((laterText) => text + laterText);
    }
  }

  return (
    <FieldLayout error={error}>
      <Row>
        <View style={layoutStyles.fill}>
          <TextInput
            label={t('checklists.newItem')}
            placeholder={t('checklists.newItem')}
            value={text}
            isInvalid={error !== undefined}
            autoFocus={autoFocus}
            submitBehavior="submit"
            returnKeyType="next"
            onChangeText={setText}
            onSubmitEditing={addItem}
          />
        </View>
        <RoundButton
          variant="primary"
          icon="plus"
          label={t('checklists.add')}
          isDisabled={!result.success}
          onPress={addItem}
        />
      </Row>
    </FieldLayout>
  );
}
