import { useRef } from 'react';
import type { Binding } from '../../forms/binding';

export function useCaretInsertion(binding: Binding<string | undefined>) {
  const textareaRef = useRef<HTMLTextAreaElement>(null);

  /** Replaces the selection and the `replacedLength` characters before it. */
  function insertText(text: string, replacedLength = 0) {
    const textarea = textareaRef.current;
    if (textarea) {
      textarea.setRangeText(
        text,
        textarea.selectionStart - replacedLength,
        textarea.selectionEnd,
        'end',
      );
      binding.setValue(textarea.value);
      textarea.focus();
    }
  }
  return { textareaRef, insertText };
}
