import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/buttons/IconButton';
import Text from '../../components/display/Text';
import Row from '../../components/layout/Row';
import { useDeliveries } from '../../store';
import { ScanBarcode } from '../../theme/icons';
import DeliveryCard from '../deliveries/DeliveryCard';
import useReceive from '../deliveries/useReceive';

// The rest are on the Deliveries screen.
const SHOWN = 3;

export default function OnTheirWay() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const open = useDeliveries(deliveries => deliveries.open);
  const [receive] = useReceive();
  if (open.length === 0) {
    return null;
  }
  return (
    <>
      <Row spread wrap>
        <Text role="heading" variant="strong">
          {t('delivery.heading', { count: open.length })}
        </Text>
        <IconButton
          worded
          icon={ScanBarcode}
          color="link"
          label={t('delivery.find')}
          onPress={() => navigate('Deliveries')}
        />
      </Row>
      {open.slice(0, SHOWN).map(delivery => (
        <DeliveryCard
          key={delivery.id}
          brief
          delivery={delivery}
          onOpen={receive}
        />
      ))}
    </>
  );
}
