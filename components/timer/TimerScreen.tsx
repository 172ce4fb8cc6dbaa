import { useStoreValue } from '../../lib/runtime/hooks';
import { ListDetail, type Pane } from '../ui/ListDetail';
import { useListDetail } from '../ui/useListDetail';
import { SequenceDetail } from './SequenceDetail';
import { SequenceList } from './SequenceList';

export function TimerScreen({ pane }: { pane: Pane }) {
  const sequences = useStoreValue('sequences', (state) => state.sequences);
  const { detailItem, detailLevel, highlightedId, selectItem } = useListDetail({
    pane,
    items: sequences,
    selectionKey: 'sequenceId',
    detailRoute: '/game/sequence',
  });
  return (
    <ListDetail
      pane={pane}
      list={
        <SequenceList sequences={sequences} highlightedId={highlightedId} onSelect={selectItem} />
      }
      detail={
        detailItem && (
          <SequenceDetail key={detailItem.id} sequence={detailItem} headerLevel={detailLevel} />
        )
      }
    />
  );
}
