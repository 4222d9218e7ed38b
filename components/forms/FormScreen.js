import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useGoBack } from '../../hooks/useGoBack.js';
import { ScrollScreen } from '../ui/ScrollScreen.js';
import { StackHeader } from '../ui/StackHeader.js';
import { DiscardGuard } from './DiscardGuard.js';
import { SubmitButton } from './SubmitButton.js';

/**
 * A screen that edits `form`. `onSave(values)` resolves to whether the values were stored; the
 * screen then calls `onSaved`, which defaults to going back. Leaving with unsaved edits asks first.
 */
export function FormScreen({ form, title, subtitle, onSave, onSaved, children }) {
  const goBack = useGoBack();
  const { isDirty } = useFormState({ control: form.control });
  const isSavedRef = useRef(false);

  async function saveAndLeave(values) {
    if (!isSavedRef.current && (await onSave(values))) {
      isSavedRef.current = true;
      const leaveScreen = onSaved ?? goBack;
      leaveScreen();
    }
  }

  return (
    <ScrollScreen
      header={<StackHeader title={title} subtitle={subtitle} />}
      footer={<SubmitButton form={form} onSubmit={saveAndLeave} />}
    >
      {children}
      <DiscardGuard isActive={isDirty} canLeave={() => isSavedRef.current} />
    </ScrollScreen>
  );
}
