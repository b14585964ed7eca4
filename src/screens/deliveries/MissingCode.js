import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Text from '../../components/display/Text';
import { useDeliveries } from '../../store';
import Unit from '../codes/Unit';
import useCodeLinks from '../codes/useCodeLinks';
import useQuery from '../page/useQuery';

/** An announced code that has not been scanned, with what the sender said of it. */
export default function MissingCode({ code: { key, labelOnly } }) {
  const { t } = useTranslation();
  const { toDetail } = useCodeLinks();
  const { data: row } = useQuery(
    useCallback(() => useDeliveries.getState().row(key), [key]),
  );
  const { level, lot, expiry, childCount } = row ?? {};
  return (
    <Unit
      code={{ key, level, lot, expiry, childCount: labelOnly ? 0 : childCount }}
      link={toDetail({ key })}
      footer={
        labelOnly && (
          <Text variant="label" color="textMuted">
            {t('delivery.labelOnly')}
          </Text>
        )
      }
    />
  );
}
