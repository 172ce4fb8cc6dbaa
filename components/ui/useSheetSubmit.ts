import { useState } from 'react';
import { useSheet } from './SheetStack';

/** Closes the sheet once `send` succeeds. After a failure it stays open, with its input. */
export function useSheetSubmit() {
  const { close, isClosing } = useSheet();
  const [isSending, setIsSending] = useState(false);
  const isSubmitting = isSending || isClosing;

  /** `onSuccess` replaces closing the sheet. */
  async function submitSheet(send: () => Promise<boolean>, onSuccess?: () => void) {
    if (isSubmitting) return;
    setIsSending(true);
    const isSent = await send();
    setIsSending(false);
    if (isSent) (onSuccess ?? close)();
  }

  return { submitSheet, isSubmitting };
}
