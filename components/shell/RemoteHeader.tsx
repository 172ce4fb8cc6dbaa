import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { Row } from '../ui/Row';
import { BlackoutButton } from './BlackoutButton';
import { ConnectionDot } from './ConnectionDot';
import { HeaderTitle } from './HeaderTitle';
import { LockButton } from './LockButton';

export const HEADER_HEIGHT = 56;

export function RemoteHeader({ children }: { children: ReactNode }) {
  return (
    <Row style={styles.header}>
      <ConnectionDot />
      <HeaderTitle />
      {children && <View style={styles.accessory}>{children}</View>}
      <LockButton />
      <BlackoutButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, paddingHorizontal: SPACE.lg },
  accessory: { width: '44%' },
});
