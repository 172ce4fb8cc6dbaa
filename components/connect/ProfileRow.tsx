import type { ReactNode } from 'react';
import type { Profile } from '../../lib/domain/profiles';
import { MINUTE_MS } from '../../lib/domain/time';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { useOpenSheet } from '../ui/SheetStack';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { useNow } from '../ui/useNow';
import { useWindowLayout } from '../ui/useWindowLayout';
import { describeProfile } from './connectText';
import { ProfileSheet } from './ProfileSheet';

interface ProfileRowProps {
  profile: Profile;
  accessory?: ReactNode;
  statusLabel?: string;
  /** Without it, a tap on the row edits the profile. */
  onConnect?: () => void;
}

export function ProfileRow({ profile, accessory, statusLabel, onConnect }: ProfileRowProps) {
  const { session } = useRuntime();
  const openSheet = useOpenSheet();
  const { isNarrow } = useWindowLayout();
  const now = useNow(MINUTE_MS);
  const editProfile = () => openSheet(<ProfileSheet profile={profile} />);

  return (
    <SwipeToDelete onDelete={() => session.deleteProfile(profile)}>
      <ListRow
        icon={isNarrow ? undefined : 'desktop'}
        title={profile.name}
        subtitle={describeProfile(profile, now)}
        accessory={accessory}
        statusLabel={statusLabel}
        onPress={onConnect ?? editProfile}
        actions={
          onConnect && (
            <IconButton
              icon="ellipsis-horizontal"
              label={`Edit ${profile.name}`}
              tone="subdued"
              onPress={editProfile}
            />
          )
        }
      />
    </SwipeToDelete>
  );
}
