import { ChevronRight } from '../theme/icons';
import Badge from './Badge';
import Card from './Card';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A card that leads somewhere. */
export default function LinkRow({ icon, tone, title, text, ...props }) {
  return (
    <Card {...props}>
      <Row gap="md">
        <Badge icon={icon} tone={tone} />
        <Column gap="xxs" grow>
          <Text variant="value">{title}</Text>
          {text ? (
            <Text variant="label" color="textMuted">
              {text}
            </Text>
          ) : null}
        </Column>
        <Icon glyph={ChevronRight} color="textMuted" />
      </Row>
    </Card>
  );
}
