import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatNumber } from '../utils/format';
import Card from './Card';
import Chip from './Chip';
import EventHeading from './EventHeading';
import Facts from './Facts';
import { Flag } from './icons';
import Row from './Row';
import Text from './Text';

function EventCard({ event, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => onOpen(event.id)}>
      <EventHeading op={event.op} status={event.status} />
      <Facts
        facts={[
          { label: t('event.docNumber'), value: event.docNumber, wide: true },
          { label: t('event.time'), value: formatDateTime(t, event.listedAt) },
          {
            label: t('event.codes'),
            value: event.allChildren
              ? t('event.allContents')
              : formatNumber(t, event.codeCount),
          },
        ]}
      />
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
        <Text variant="small" color="dangerText" numberOfLines={3}>
          {event.error}
        </Text>
      ) : null}
    </Card>
  );
}

export default memo(EventCard);
