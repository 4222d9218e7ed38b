import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Sheet } from '../ui/Sheet.js';
import { DiscardDialog } from './DiscardDialog.js';
import { SubmitButton } from './SubmitButton.js';

/** A sheet that edits `form`. Closing it with unsaved edits asks first. */
export function FormSheet({ form, title, onSubmit, onClose, children }) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = () => (isDirty ? setIsConfirmingClose(true) : onClose());

  return (
    <>
      <Sheet
        title={title}
        footer={<SubmitButton form={form} onSubmit={onSubmit} />}
        onClose={requestClose}
      >
        {children}
      </Sheet>
      {isConfirmingClose && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingClose(false)} />
      )}
    </>
  );
}
