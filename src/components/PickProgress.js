import { useTranslation } from 'react-i18next';
import Chip from './Chip';
import Column from './Column';
import Meter from './Meter';
import Row from './Row';
import Text from './Text';

function standing(t, left) {
  if (left > 0) {
    return { tone: 'info', label: t('picking.left', { count: left }) };
  }
  return left < 0
    ? { tone: 'warning', label: t('picking.over', { count: -left }) }
    : { tone: 'success', label: t('picking.complete') };
}

/** One line of a picking list: expected against scanned. */
export default function PickProgress({
  line: { gtin, scannedQty, expectedQty },
  productName,
}) {
  const { t } = useTranslation();
  const name = productName ?? t('code.gtinIs', { gtin });
  const chip = standing(t, expectedQty - scannedQty);
  return (
    <Column gap="sm">
      <Text variant="value">{name}</Text>
      <Meter
        label={name}
        value={scannedQty}
        max={expectedQty}
        tone={chip.tone}
      />
      <Row spread wrap>
        <Text variant="code">
          {t('picking.progress', { scannedQty, expectedQty })}
        </Text>
        <Chip {...chip} />
      </Row>
    </Column>
  );
}
