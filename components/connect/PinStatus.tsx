import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { getRemainingAttemptCount } from '../../lib/domain/pinLockout';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { Row } from '../ui/Row';
import { Spinner } from '../ui/Spinner';
import { FailureNotice } from './FailureNotice';

function StatusMessage({ lockoutSeconds }: { lockoutSeconds: number }) {
  const status = useStoreValue('session', (session) => session.status);
  const reason = useStoreValue('session', ({ failure }) => failure?.reason);
  const pinLockout = useStoreValue('device', (device) => device.pinLockout);

  if (lockoutSeconds > 0) {
    return (
      <>
        <FieldError message="Wrong PIN too many times." />
        <AppText variant="label">Try again in {lockoutSeconds} s</AppText>
      </>
    );
  }
  if (status === 'authenticating') {
    return (
      <Row>
        <Spinner />
        <AppText tone="subdued">Checking the PIN…</AppText>
      </Row>
    );
  }
  if (reason === 'badPin' && pinLockout.failedAttemptCount > 0) {
    const attemptCount = getRemainingAttemptCount(pinLockout);
    const unit = attemptCount === 1 ? 'try' : 'tries';
    return <FieldError message={`Wrong PIN. ${attemptCount} ${unit} left.`} />;
  }
  if (reason === 'unauthorized')
    return <FieldError message="The scoreboard needs its PIN again." />;
  return (
    <View style={styles.notice}>
      <FailureNotice />
    </View>
  );
}

export function PinStatus({ lockoutSeconds }: { lockoutSeconds: number }) {
  return (
    <View style={styles.status}>
      <StatusMessage lockoutSeconds={lockoutSeconds} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: 48,
    gap: SPACE.xs,
    paddingTop: SPACE.xs,
  },
  notice: { alignSelf: 'stretch' },
});
