import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { layoutStyles } from '../ui/layoutStyles';
import { useWindowLayout } from '../ui/useWindowLayout';

/** Places a player's controls below `children`, or beside them on a phone in landscape. */
export function PlayerLayout({ player, children }: { player: ReactNode; children: ReactNode }) {
  const { isShort } = useWindowLayout();
  return (
    <View style={[layoutStyles.fill, isShort && styles.columns]}>
      {children}
      {player && <View style={isShort ? styles.sidePlayer : styles.bottomPlayer}>{player}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  bottomPlayer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  sidePlayer: {
    width: '44%',
    justifyContent: 'flex-end',
    paddingRight: SPACE.lg,
    paddingBottom: SPACE.md,
  },
});
