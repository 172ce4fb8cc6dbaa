import { useState } from 'react';
import type { ParseResult } from '../../lib/domain/numbers';

/** Holds a text field's state. Its error appears on `validateText` and clears on the next edit. */
export function useParsedField<Value>(
  initialText: string,
  parseText: (text: string) => ParseResult<Value>,
) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function onChangeText(nextText: string) {
    setText(nextText);
    setError(null);
  }

  return {
    fieldProps: { value: text, onChangeText, error },
    isEdited: text !== initialText,
    /** Returns the parsed value, or shows the error and returns null. */
    validateText(): Value | null {
      const result = parseText(text);
      setError(result.ok ? null : result.message);
      return result.ok ? result.value : null;
    },
  };
}
