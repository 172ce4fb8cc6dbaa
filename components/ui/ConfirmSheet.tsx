import type { Confirmation } from '../../lib/stores/feedbackStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  confirmation: Confirmation;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({ confirmation, onConfirm, onCancel }: ConfirmSheetProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return (
    <Sheet
      title={title}
      onDismiss={onCancel}
      footer={
        <Button
          title={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
      }
      secondaryFooter={<Button title={cancelLabel} variant="outlined" onPress={onCancel} />}
    >
      <AppText tone="subdued" isCentered>
        {message}
      </AppText>
    </Sheet>
  );
}
