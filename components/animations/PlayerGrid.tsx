import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { formatPlayer, sortPlayers } from '../../lib/domain/animations';
import type { Player } from '../../lib/protocol/models';
import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { Numerals } from '../ui/Numerals';
import { useWindowLayout } from '../ui/useWindowLayout';

interface PlayerGridProps {
  roster: Player[];
  selectedPlayer: Player | undefined;
  disabledPlayer: Player | undefined;
  onSelect: (player: Player) => void;
}

export function PlayerGrid({ roster, selectedPlayer, disabledPlayer, onSelect }: PlayerGridProps) {
  const { isShort, isTablet } = useWindowLayout();
  const portraitCellWidth = isTablet ? '25%' : '33.33%';
  const cellWidth = isShort ? '16.66%' : portraitCellWidth;
  return (
    <View role="radiogroup" aria-label="Players" style={styles.grid}>
      {sortPlayers(roster).map((player, index) => {
        const tone = player === selectedPlayer ? 'accent' : 'text';
        return (
          <View key={`${index}:${player.id}`} style={[styles.cell, { width: cellWidth }]}>
            <Choice
              label={formatPlayer(player)}
              isSelected={player === selectedPlayer}
              disabled={player === disabledPlayer}
              onPress={() => onSelect(player)}
              style={styles.player}
            >
              <Numerals size={30} tone={tone}>
                {player.number}
              </Numerals>
              <AppText variant="footnote" tone={tone} numberOfLines={2} hasLimitedScale isCentered>
                {player.name}
              </AppText>
            </Choice>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  player: { flexGrow: 1, minHeight: 68 },
});
