import { ActivityIndicator } from 'react-native';
import { usePalette } from './theme';

/** Decorative: the text or control beside it says what is in progress. */
export function Spinner() {
  return <ActivityIndicator aria-hidden color={usePalette().accent} />;
}
