import isEqual from 'fast-deep-equal';
import type { FieldOption } from '../../lib/shortcuts/actionDefinition';
import { EmptyMessage } from '../ui/EmptyMessage';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchableList } from '../ui/SearchableList';
import { Sheet } from '../ui/Sheet';
import { useSheet } from '../ui/SheetStack';

const getLabel = ({ label }: FieldOption) => label;

interface OptionSheetProps {
  title: string;
  options: FieldOption[];
  value: unknown;
  onSelect: (value: unknown) => void;
}

export function OptionSheet({ title, options, value, onSelect }: OptionSheetProps) {
  const { close } = useSheet();

  function renderOption(option: FieldOption) {
    const isSelected = isEqual(option.value, value);
    return (
      <ListRow
        title={option.label}
        isSelected={isSelected}
        accessory={isSelected && <Icon name="checkmark" tone="accent" />}
        statusLabel={isSelected ? 'selected' : undefined}
        hidesChevron
        onPress={() => {
          close();
          if (!isSelected) onSelect(option.value);
        }}
      />
    );
  }

  return (
    <Sheet title={title} layout="list">
      <SearchableList
        items={options}
        getText={getLabel}
        renderItem={renderOption}
        emptyMessage={
          <EmptyMessage
            icon="albums-outline"
            title="Nothing to choose from"
            hint="Create one first, then come back to this action."
          />
        }
      />
    </Sheet>
  );
}
