import { useTranslation } from 'react-i18next';
import { OPERATION_ICONS, STATUS_LOOKS } from '../theme/glyphs';
import { Undo2 } from '../theme/icons';
import useRoom from '../theme/useRoom';
import Badge from './Badge';
import Chip from './Chip';
import Row from './Row';
import Text from './Text';

export default function EventHeading({ op, status, voided }) {
  const { t } = useTranslation();
  const { largeText } = useRoom();
  return (
    <Row spread wrap>
      <Row>
        {!largeText && <Badge icon={OPERATION_ICONS[op]} />}
        <Text variant="strong">{t(`op.${op}`)}</Text>
      </Row>
      {voided ? (
        <Chip label={t('event.voided')} tone="danger" icon={Undo2} />
      ) : (
        <Chip label={t(`status.${status}`)} {...STATUS_LOOKS[status]} />
      )}
    </Row>
  );
}
