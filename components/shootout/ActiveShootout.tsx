import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import type { ShootoutRecord, ShootoutStatus } from '../../lib/domain/shootout';
import type { BySide, Team } from '../../lib/protocol/models';
import { layoutStyles } from '../ui/layoutStyles';
import { ScrollBody } from '../ui/ScrollBody';
import { useWindowLayout } from '../ui/useWindowLayout';
import { KickControls } from './KickControls';
import { KickPrompt } from './KickPrompt';
import { ShootoutBoard } from './ShootoutBoard';

export interface ShootoutProps {
  teams: BySide<Team>;
  record: ShootoutRecord;
  status: ShootoutStatus;
}

export function ActiveShootout(props: ShootoutProps) {
  const { width, height } = useWindowLayout();
  const isLandscape = width > height;
  return (
    <ScrollBody
      bottomPadding={SPACE.md}
      contentStyle={[styles.content, !isLandscape && layoutStyles.readableColumn]}
    >
      <View style={isLandscape ? styles.columns : styles.rows}>
        <View style={isLandscape && layoutStyles.fill}>
          <ShootoutBoard {...props} />
        </View>
        <View style={[layoutStyles.list, isLandscape ? layoutStyles.fill : layoutStyles.grow]}>
          <KickPrompt {...props} />
          <KickControls {...props} />
        </View>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 0 },
  rows: { flexGrow: 1, gap: SPACE.sm },
  columns: { flexDirection: 'row', gap: SPACE.lg },
});
