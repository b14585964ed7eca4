import { useTranslation } from 'react-i18next';
import Badge from '../../components/display/Badge';
import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { OPERATION_ICONS } from '../../theme/glyphs';
import { ChevronRight } from '../../theme/icons';
import { joinParts } from '../../utils/format';
import useOpenEvent from '../events/useOpenEvent';

export default function DraftLink({
  draft: { id, op, docNumber, codeCount, allChildren },
}) {
  const { t } = useTranslation();
  const [resume] = useOpenEvent();
  const scanned = allChildren
    ? t('event.allContents')
    : t('code.count', { count: codeCount });
  return (
    <Card onPress={() => resume(id)}>
      <Row gap="md">
        <Badge icon={OPERATION_ICONS[op]} tone="warning" />
        <Column gap="xxs" grow>
          <Text variant="value">{t('home.resume', { op: t(`op.${op}`) })}</Text>
          <Text variant="label" color="textMuted">
            {joinParts(docNumber, scanned)}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} color="textMuted" />
      </Row>
    </Card>
  );
}
