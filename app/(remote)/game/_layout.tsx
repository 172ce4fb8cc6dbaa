import { TabStack } from '../../../components/shell/TabStack';

export { RecoveryScreen as ErrorBoundary } from '../../../components/shell/RecoveryScreen';

export default function GameLayout() {
  return <TabStack hasScoreStrip={false} />;
}
