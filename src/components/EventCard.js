import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Flag } from '../theme/icons';
import { rejectionMessage } from '../utils/errorMessage';
import { eventFacts, totalFact } from '../utils/eventFacts';
import Card from './Card';
import Chip from './Chip';
import Column from './Column';
import EventHeading from './EventHeading';
import Facts from './Facts';
import Row from './Row';
import Text from './Text';

function EventCard({ event, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => onOpen(event.id)}>
      <EventHeading op={event.op} status={event.status} voided={event.voided} />
      <Facts facts={[...eventFacts(t, event), totalFact(t, event.totals)]} />
      {event.flags.length > 0 && (
        <Row wrap>
          {event.flags.map(({ flag }) => (
            <Chip
              key={flag}
              tone="warning"
              icon={Flag}
              label={t(`flag.${flag}`)}
            />
          ))}
        </Row>
      )}
      {event.error ? (
        <Column gap="xxs">
          <Text variant="value" color="dangerText">
            {rejectionMessage(t, event).title}
          </Text>
          <Text variant="label" color="textMuted" numberOfLines={2}>
            {event.error}
          </Text>
        </Column>
      ) : null}
    </Card>
  );
}

export default memo(EventCard);
