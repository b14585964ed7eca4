import { useTranslation } from 'react-i18next';
import { OPERATION_ICONS } from '../../theme/glyphs';
import { joinParts } from '../../utils/format';
import useOpenEvent from '../events/useOpenEvent';
import LinkRow from './LinkRow';

export default function DraftLink({
  draft: { id, op, docNumber, codeCount, allChildren },
}) {
  const { t } = useTranslation();
  const [resume] = useOpenEvent();
  return (
    <LinkRow
      icon={OPERATION_ICONS[op]}
      tone="warning"
      title={t('home.resume', { op: t(`op.${op}`) })}
      text={joinParts(
        docNumber,
        allChildren
          ? t('event.allContents')
          : t('code.count', { count: codeCount }),
      )}
      onPress={() => resume(id)}
    />
  );
}
