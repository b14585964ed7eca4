import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Text from '../../components/display/Text';
import Footer from '../../components/layout/Footer';
import { useDeliveries } from '../../store';
import { joinParts } from '../../utils/format';
import usePlaceName from '../codes/usePlaceName';
import useQuery from '../page/useQuery';
import useReceive from './useReceive';

/** Under a code that was looked up, if it is on its way here. `read` is how it was scanned. */
export default function ReceiveFooter({ code, read }) {
  const { t } = useTranslation();
  const { data: delivery } = useQuery(
    useCallback(() => useDeliveries.getState().deliveryOf(code), [code]),
    useDeliveries(deliveries => deliveries.open),
  );
  const source = usePlaceName(delivery?.sourceGln);
  const [receive, busy] = useReceive();
  return delivery ? (
    <Footer
      right={{
        label: t('delivery.receive'),
        busy,
        onPress: () => receive(delivery, read),
      }}
    >
      <Text variant="label" color="textMuted" numberOfLines={1}>
        {joinParts(delivery.docNumber, source)}
      </Text>
    </Footer>
  ) : null;
}
