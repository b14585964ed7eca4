import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/display/Chip';
import Facts from '../../components/display/Facts';
import Text from '../../components/display/Text';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { Flag } from '../../theme/icons';
import { rejectionMessage } from '../../utils/errorMessage';
import { eventFacts, totalFact } from './eventFacts';
import EventHeading from './EventHeading';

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
