import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap={6}>
      <Icon name="alert-circle" size={16} tone="danger" />
      <AppText variant="smallLabel" tone="danger">
        {message}
      </AppText>
    </Row>
  );
}
