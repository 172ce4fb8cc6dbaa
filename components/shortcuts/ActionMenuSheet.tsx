import { StyleSheet } from 'react-native';
import {
  ACTION_GROUPS,
  actionSchema,
  createActionDraft,
  getActionTitle,
  hasActionFields,
  type Action,
  type ActionType,
} from '../../lib/shortcuts/actions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { useOpenSheet, useSheet } from '../ui/SheetStack';
import { VirtualList } from '../ui/VirtualList';
import { ActionSheet } from './ActionSheet';

export function ActionMenuSheet({ onAdd }: { onAdd: (action: Action) => void }) {
  const openSheet = useOpenSheet();
  const { close } = useSheet();

  function selectType(type: ActionType) {
    const draft = createActionDraft(type);
    close();
    if (hasActionFields(type)) openSheet(<ActionSheet initialDraft={draft} onSave={onAdd} />);
    else onAdd(actionSchema.parse(draft));
  }

  return (
    <Sheet title="Add action" layout="list">
      <VirtualList
        data={ACTION_GROUPS}
        keyExtractor={({ title }) => title}
        gap={20}
        renderItem={({ item: { title, icon, types } }) => (
          <Section title={title}>
            <Row wraps>
              {types.map((type) => (
                <Button
                  key={type}
                  title={getActionTitle(type)}
                  icon={icon}
                  iconTone="accent"
                  variant="outlined"
                  isSmall
                  hasLimitedScale
                  onPress={() => selectType(type)}
                  style={styles.button}
                />
              ))}
            </Row>
          </Section>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', justifyContent: 'flex-start' },
});
