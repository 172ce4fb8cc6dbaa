import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACE } from '../../constants/dimensions';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes spare space, but never less than its content needs. */
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  list: { gap: SPACE.sm },
  readableColumn: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
