import { createAnimationCommand, type AnimationSelection } from '../../lib/domain/animations';
import type { AnimationKind, Side } from '../../lib/protocol/models';
import { useStoreValue } from '../../lib/runtime/hooks';

/** Resolves `selection` against the current roster. Null while the selection is incomplete. */
export function useAnimationCommand(
  kind: AnimationKind,
  side: Side | null,
  selection: AnimationSelection,
) {
  const team = useStoreValue('scoreboard', ({ teams }) => side && teams?.[side]);
  const roster = useStoreValue('scoreboard', ({ rosters }) => side && rosters?.[side]);
  return team ? createAnimationCommand(kind, team, roster ?? [], selection) : null;
}
