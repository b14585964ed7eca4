import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/display/Chip';
import Facts from '../../components/display/Facts';
import Text from '../../components/display/Text';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { PackageOpen, Truck } from '../../theme/icons';
import { formatDate, formatNumber } from '../../utils/format';
import usePlaceName from '../codes/usePlaceName';

/** A delivery's number, source and status and, unless `brief`, its other facts. */
export default function DeliveryCard({ delivery, brief, onOpen }) {
  const { t } = useTranslation();
  const { docNumber, orderNumber, shippedAt, outstanding, announced } =
    delivery;
  const source = usePlaceName(delivery.sourceGln);
  const status =
    outstanding < announced
      ? { tone: 'warning', icon: PackageOpen, label: t('delivery.partly') }
      : { icon: Truck, label: t('delivery.expected') };
  return (
    <Card onPress={() => onOpen(delivery)}>
      <Column gap="xxs">
        <Row spread wrap>
          <Text
            variant="value"
            numberOfLines={brief ? 2 : undefined}
            style={styles.number}
          >
            {docNumber}
          </Text>
          <Chip {...status} />
        </Row>
        <Text variant="label" color="textMuted" numberOfLines={brief ? 1 : 3}>
          {source}
        </Text>
      </Column>
      {!brief && (
        <Facts
          facts={[
            {
              label: t('delivery.shipped'),
              value: shippedAt && formatDate(t, shippedAt),
            },
            {
              label: t('delivery.outstanding'),
              value: formatNumber(t, outstanding),
            },
            { label: t('delivery.order'), value: orderNumber, wide: true },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ number: { flexShrink: 1 } });
