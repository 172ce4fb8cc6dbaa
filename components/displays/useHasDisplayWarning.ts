import { hasDisplayWarning } from '../../lib/domain/displayHealth';
import { useStoreValue } from '../../lib/runtime/hooks';

export function useHasDisplayWarning(): boolean {
  return useStoreValue('scoreboard', ({ displays }) => !!displays?.some(hasDisplayWarning));
}
