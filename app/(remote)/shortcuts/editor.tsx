import { useLocalSearchParams } from 'expo-router';
import { EditorScreen } from '../../../components/shortcuts/EditorScreen';

export default function EditorRoute() {
  const { cardId } = useLocalSearchParams<{ cardId?: string }>();
  return <EditorScreen cardId={cardId} />;
}
