import { useTranslation } from 'react-i18next';
import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { ChevronDown, ChevronUp } from '../../theme/icons';
import { formatNumber } from '../../utils/format';

/** How many there are of one product; with no `gtin`, of SSCCs. With `onPress` it opens and closes. */
export default function ProductTotal({ gtin, name, count, expanded, onPress }) {
  const { t } = useTranslation();
  return (
    <Card aria-expanded={expanded} onPress={onPress}>
      <Row>
        <Column gap="xxs" grow>
          <Text variant="value">
            {gtin ? (name ?? t('code.unknownProduct')) : t('code.containers')}
          </Text>
          <Text variant="label" color="textMuted">
            {gtin ? t('code.gtinIs', { gtin }) : t('code.bySscc')}
          </Text>
        </Column>
        <Text variant="title">{formatNumber(t, count)}</Text>
        {onPress && (
          <Icon glyph={expanded ? ChevronUp : ChevronDown} color="textMuted" />
        )}
      </Row>
    </Card>
  );
}
