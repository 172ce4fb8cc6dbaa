import { View } from 'react-native';
import { useStoreValue } from '../../lib/runtime/hooks';
import { EmptyMessage } from '../ui/EmptyMessage';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchableList } from '../ui/SearchableList';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { getName } from '../ui/useSearch';
import { DisplayCard } from './DisplayCard';

export function DisplayScreen() {
  const displays = useStoreValue('scoreboard', (scoreboard) => scoreboard.displays);
  return (
    <View style={[layoutStyles.fill, layoutStyles.readableColumn]}>
      <ScreenHeader title="Display" />
      <SearchableList
        items={displays ?? []}
        getText={getName}
        renderItem={(display) => <DisplayCard display={display} />}
        emptyMessage={
          displays ? (
            <EmptyMessage
              icon="tv-outline"
              title="No displays connected"
              hint="A display appears here once the desktop program finds it."
            />
          ) : (
            <SectionErrorMessage section="displays" />
          )
        }
      />
    </View>
  );
}
