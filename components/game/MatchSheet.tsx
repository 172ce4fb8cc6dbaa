import { View } from 'react-native';
import {
  DEFAULT_MATCH_FORMAT,
  describeMatchFormat,
  getPeriodStartMs,
  hasPeriod,
  type MatchFormat,
} from '../../lib/domain/matchFormat';
import type { Scoreboard } from '../../lib/domain/scoreboard';
import { formatTime } from '../../lib/domain/time';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useActiveProfile, useStoreValue } from '../../lib/runtime/hooks';
import { layoutStyles } from '../ui/layoutStyles';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { useOpenSheet } from '../ui/SheetStack';
import { useSheetSubmit } from '../ui/useSheetSubmit';
import { MatchFormatSheet } from './MatchFormatSheet';

function describeNextPeriod({ clock, timer }: Scoreboard, format: MatchFormat): string {
  if (!clock) return 'The clock cannot be read';
  const period = clock.period + 1;
  if (!hasPeriod(format, period)) return `Period ${clock.period} is the last in this format`;
  // A loaded timer hides the match clock's direction, and so the period's starting time.
  if (timer !== null) return `Stops the timer and sets up period ${period}`;
  const startSeconds = getPeriodStartMs(format, period, clock.direction) / 1000;
  return `Stops the clock and sets period ${period} at ${formatTime(startSeconds)}`;
}

export function MatchSheet() {
  const { match } = useRuntime();
  const openSheet = useOpenSheet();
  const { submitSheet, isSubmitting } = useSheetSubmit();
  const profile = useActiveProfile();
  const format = profile?.matchFormat ?? DEFAULT_MATCH_FORMAT;
  const nextPeriodText = useStoreValue('scoreboard', (state) => describeNextPeriod(state, format));
  const hasNextPeriod = useStoreValue(
    'scoreboard',
    ({ clock }) => !!clock && hasPeriod(format, clock.period + 1),
  );

  return (
    <Sheet title="Match">
      <View style={layoutStyles.list}>
        <ListRow
          icon="play-skip-forward"
          title="Next period"
          subtitle={nextPeriodText}
          hidesChevron
          disabled={isSubmitting || !hasNextPeriod}
          sendsCommand
          onPress={() => submitSheet(match.startNextPeriod)}
        />
        <ListRow
          icon="refresh"
          title="New match"
          subtitle="Resets the score, clock, timer and shootout"
          disabled={isSubmitting}
          sendsCommand
          onPress={() => submitSheet(match.startNewMatch)}
        />
        <ListRow
          icon="options"
          title="Match format"
          subtitle={describeMatchFormat(format)}
          onPress={() => profile && openSheet(<MatchFormatSheet profile={profile} />)}
        />
      </View>
    </Sheet>
  );
}
