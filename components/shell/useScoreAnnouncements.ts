import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRuntime } from '../../lib/runtime/AppProvider';

/** Speaks each score that the server confirms, whichever device changed it, without a render. */
export function useScoreAnnouncements() {
  const { stores } = useRuntime();
  useEffect(
    () =>
      stores.scoreboard.subscribe(({ teams, scores }, previous) => {
        if (!teams || !scores || scores === previous.scores) return;
        AccessibilityInfo.announceForAccessibility(
          `${teams.home.name} ${scores.home}, ${teams.away.name} ${scores.away}`,
        );
      }),
    [stores],
  );
}
