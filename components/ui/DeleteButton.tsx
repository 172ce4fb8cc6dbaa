import { Button } from './Button';

export function DeleteButton({ title, onPress }: { title: string; onPress: () => void }) {
  return (
    <Button
      title={title}
      icon="trash-outline"
      variant="outlined"
      tone="danger"
      isSmall
      ignoresDoubleTap
      onPress={onPress}
    />
  );
}
