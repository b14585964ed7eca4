import Badge from '../../components/display/Badge';
import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { ChevronRight } from '../../theme/icons';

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
