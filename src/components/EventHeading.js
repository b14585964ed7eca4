import { useTranslation } from 'react-i18next';
import Badge from './Badge';
import Chip from './Chip';
import { OPERATION_ICONS, STATUS_LOOKS } from './glyphs';
import Row from './Row';
import Text from './Text';

export default function EventHeading({ op, status }) {
  const { t } = useTranslation();
  return (
    <Row spread wrap>
      <Row>
        <Badge icon={OPERATION_ICONS[op]} />
        <Text variant="strong">{t(`op.${op}`)}</Text>
      </Row>
      <Chip label={t(`status.${status}`)} {...STATUS_LOOKS[status]} />
    </Row>
  );
}
