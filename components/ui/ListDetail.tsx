import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from './layoutStyles';
import { createStyleHook } from './theme';
import { useWindowLayout } from './useWindowLayout';

export type Pane = 'list' | 'detail';

interface ListDetailProps {
  /** The pane that the route shows when only one fits. */
  pane: Pane;
  list: ReactNode;
  detail: ReactNode;
}

/** Shows both panes on a tablet, and `pane` alone otherwise. A resize does not remount `pane`. */
export function ListDetail({ pane, list, detail }: ListDetailProps) {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const showsDetail = pane === 'detail' || (isTablet && !!detail);
  return (
    <View style={styles.panes}>
      {(isTablet || pane === 'list') && (
        <View style={showsDetail ? styles.listColumn : layoutStyles.fill}>{list}</View>
      )}
      {showsDetail && <View style={layoutStyles.fill}>{detail}</View>}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listColumn: { width: '44%', maxWidth: 440, borderRightWidth: 1, borderColor: palette.border },
}));
