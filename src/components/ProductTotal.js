import { useTranslation } from 'react-i18next';
import { ChevronDown, ChevronUp } from '../theme/icons';
import { formatNumber } from '../utils/format';
import Card from './Card';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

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
