import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={layoutStyles.list}>
      <AppText role="heading" variant="overline" tone="subdued">
        {title}
      </AppText>
      {children}
    </View>
  );
}
