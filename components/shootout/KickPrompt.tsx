import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { getOppositeSide } from '../../lib/domain/scoreboard';
import { getDecidingResult, getKickSide } from '../../lib/domain/shootout';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TintedCircle } from '../ui/TintedCircle';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useWindowLayout } from '../ui/useWindowLayout';
import type { ShootoutProps } from './ActiveShootout';

const DECIDING_KICK_HINTS = {
  scored: 'They win if they score.',
  missed: 'They must score to stay in.',
};

function describeShootout({ teams, record, status }: ShootoutProps) {
  const { winningSide, scores, round, isSuddenDeath } = status;
  if (winningSide) {
    const score = `${scores[winningSide]}–${scores[getOppositeSide(winningSide)]}`;
    return {
      title: `${teams[winningSide].name} win`,
      hint: `${score} on penalties`,
      isDecided: true,
    };
  }
  const team = teams[getKickSide(record.firstSide, record.results.length)];
  const decidingResult = getDecidingResult(record);
  const roundHint = isSuddenDeath ? 'One kick each.' : `Kick ${round} of ${record.regularRounds}.`;
  const hint = decidingResult ? DECIDING_KICK_HINTS[decidingResult] : roundHint;
  return { title: `${team.name} to kick`, hint, isDecided: false };
}

/** Says whose kick it is and whether it can decide the shootout, or announces the winner. */
export function KickPrompt(props: ShootoutProps) {
  const { isCompact } = useWindowLayout();
  const { title, hint, isDecided } = describeShootout(props);
  useAnnouncement(`${title}. ${hint}`);
  return (
    <View style={styles.prompt}>
      {isDecided && !isCompact && (
        <TintedCircle tone="warning" size={48}>
          <Icon name="trophy" size={24} tone="warning" />
        </TintedCircle>
      )}
      <AppText
        variant={isCompact ? 'headline' : 'title'}
        numberOfLines={2}
        hasLimitedScale
        isCentered
      >
        {title}
      </AppText>
      <AppText tone="subdued" hasLimitedScale isCentered>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
