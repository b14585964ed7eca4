import { useTranslation } from 'react-i18next';
import Badge from '../../components/display/Badge';
import Chip from '../../components/display/Chip';
import Text from '../../components/display/Text';
import Row from '../../components/layout/Row';
import { OPERATION_ICONS, STATUS_LOOKS } from '../../theme/glyphs';
import { Undo2 } from '../../theme/icons';
import useRoom from '../../theme/useRoom';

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
