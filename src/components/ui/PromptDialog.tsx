import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';
import { TextField } from './TextField';

interface PromptDialogProps {
  title: string;
  label: string;
  initialText: string;
  /** Longer text is refused with a message, never truncated. */
  maxLength: number;
  /** When set, empty text is refused with this message. */
  requiredMessage?: string;
  /** Receives the trimmed text. When it rejects, the dialog stays open with the text. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

export function PromptDialog({
  title,
  label,
  initialText,
  maxLength,
  requiredMessage,
  onSave,
  onClose,
}: PromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function validateText(trimmedText: string): string | undefined {
    const { length } = trimmedText;
    if (length > maxLength) return t('textTooLong', { maxLength, length });
    return length === 0 ? requiredMessage : undefined;
  }

  function saveText(): void {
    const trimmedText = text.trim();
    const validationMessage = validateText(trimmedText);
    setErrorMessage(validationMessage);
    if (validationMessage !== undefined) return;
    onSave(trimmedText).then(onClose, () => setErrorMessage(t('saveFailed')));
  }

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('actions.save')}
      onConfirm={saveText}
      onCancel={onClose}
    >
      <TextField
        label={label}
        value={text}
        errorMessage={errorMessage}
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveText}
      />
    </ConfirmDialog>
  );
}
