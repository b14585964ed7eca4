import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/display/Chip';
import Meter from '../../components/display/Meter';
import Text from '../../components/display/Text';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import ListItem from '../../components/layout/ListItem';
import Row from '../../components/layout/Row';
import useProductName from '../codes/useProductName';

function chipFor(t, left) {
  if (left > 0) {
    return { tone: 'info', label: t('picking.left', { count: left }) };
  }
  return left < 0
    ? { tone: 'warning', label: t('picking.over', { count: -left }) }
    : { tone: 'success', label: t('picking.complete') };
}

/** One line of a picking list: expected against scanned. */
export default function PickLine({ line: { gtin, scannedQty, expectedQty } }) {
  const { t } = useTranslation();
  const name = useProductName(gtin) ?? t('code.gtinIs', { gtin });
  const chip = chipFor(t, expectedQty - scannedQty);
  return (
    <ListItem>
      <Card>
        <Column gap="xs">
          <Row spread wrap>
            <Text variant="value" style={styles.name}>
              {name}
            </Text>
            <Chip {...chip} />
          </Row>
          <Row>
            <Column grow>
              <Meter
                label={name}
                value={scannedQty}
                max={expectedQty}
                tone={chip.tone}
              />
            </Column>
            <Text variant="code">
              {t('picking.progress', { scannedQty, expectedQty })}
            </Text>
          </Row>
        </Column>
      </Card>
    </ListItem>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: '55%' } });
