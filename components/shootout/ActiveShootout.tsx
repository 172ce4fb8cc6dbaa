import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { evaluateShootout, type ShootoutRecord } from '../../lib/domain/shootout';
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
}

export function ActiveShootout({ teams, record }: ShootoutProps) {
  const { width, height } = useWindowLayout();
  const isLandscape = width > height;
  const status = evaluateShootout(record);
  return (
    <ScrollBody
      bottomPadding={SPACE.md}
      contentStyle={[styles.content, isLandscape ? styles.columns : layoutStyles.readableColumn]}
    >
      <View style={isLandscape && layoutStyles.fill}>
        <ShootoutBoard teams={teams} status={status} regularRounds={record.regularRounds} />
      </View>
      <View style={[layoutStyles.list, isLandscape ? layoutStyles.fill : layoutStyles.grow]}>
        <KickPrompt teams={teams} record={record} />
        <KickControls teams={teams} record={record} />
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingTop: 0 },
  columns: { flexDirection: 'row', gap: SPACE.lg },
});
