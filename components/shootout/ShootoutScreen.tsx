import { View } from 'react-native';
import { getShownStatus, toShootoutRecord } from '../../lib/domain/shootout';
import { useStoreValue } from '../../lib/runtime/hooks';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollBody } from '../ui/ScrollBody';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { ActiveShootout } from './ActiveShootout';
import { EndShootoutButton } from './EndShootoutButton';
import { ShootoutSetup } from './ShootoutSetup';

function ShootoutContent() {
  const teams = useStoreValue('scoreboard', (scoreboard) => scoreboard.teams);
  const shootout = useStoreValue('scoreboard', (scoreboard) => scoreboard.shootout);
  if (teams && shootout && !shootout.active) return <ShootoutSetup teams={teams} />;

  const record = teams && shootout && toShootoutRecord(shootout, teams);
  if (record)
    return (
      <ActiveShootout
        teams={teams}
        record={record}
        status={getShownStatus(record, shootout, teams)}
      />
    );
  return (
    <ScrollBody contentStyle={layoutStyles.readableColumn}>
      <SectionErrorMessage section={teams ? 'shootout' : 'teams'} />
      <EndShootoutButton />
    </ScrollBody>
  );
}

export function ShootoutScreen() {
  return (
    <View style={layoutStyles.fill}>
      <ScreenHeader title="Shootout" />
      <ShootoutContent />
    </View>
  );
}
