export { RecoveryScreen as ErrorBoundary } from '../../../components/shell/RecoveryScreen';
export { TabStack as default } from '../../../components/shell/TabStack';
