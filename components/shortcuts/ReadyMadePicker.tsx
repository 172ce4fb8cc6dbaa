import type { CardContent } from '../../lib/shortcuts/cards';
import { READY_MADE_CARDS } from '../../lib/shortcuts/readyMadeCards';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';

export function ReadyMadePicker({ onSelect }: { onSelect: (card: CardContent) => void }) {
  return (
    <Row wraps>
      {READY_MADE_CARDS.map((card) => (
        <Button
          key={card.title}
          title={card.title}
          label={`Start from ${card.title}`}
          icon={card.icon}
          iconTone="accent"
          variant="outlined"
          isSmall
          hasLimitedScale
          onPress={() => onSelect(card)}
          style={[layoutStyles.grow, { flexBasis: '45%' }]}
        />
      ))}
    </Row>
  );
}
