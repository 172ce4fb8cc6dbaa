import { formatAddress } from '../../lib/domain/address';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Notice } from '../ui/Notice';
import { NO_WIFI_HINT } from './connectText';

const UNREACHABLE_HINTS = [
  'Is the desktop program running?',
  'Is this phone on the same Wi-Fi?',
  'Is the computer’s firewall on?',
  'Try turning off mobile data.',
];
const DENIED_HINT = 'Local network access is off for Touchline. Allow it in the phone’s Settings.';

/** Explains the session's failure, other than a wrong PIN or a revoked token. */
export function FailureNotice() {
  const failure = useStoreValue('session', (session) => session.failure);
  const target = useStoreValue('session', (session) => session.target);
  const networkHint = useStoreValue('discovery', ({ error, isOnLocalNetwork }) => {
    if (error === 'permissionDenied') return DENIED_HINT;
    return isOnLocalNetwork ? undefined : NO_WIFI_HINT;
  });
  if (!failure || !target) return null;

  switch (failure.reason) {
    case 'unreachable':
      return (
        <Notice
          title={`Cannot reach ${formatAddress(target)}`}
          message={networkHint}
          hints={UNREACHABLE_HINTS}
        />
      );
    case 'version':
      return (
        <Notice
          title="Update the desktop program"
          message={`Version ${failure.minVersion} or newer is needed.`}
        />
      );
    case 'invalidAddress':
      return <Notice title="This address is not valid" message="Edit it, then try again." />;
    case 'invalidReply':
      return (
        <Notice
          title="The answer could not be read"
          message="Check the address and port against the desktop program."
        />
      );
    case 'badPin':
    case 'unauthorized':
      return null;
  }
}
