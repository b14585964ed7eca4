import { useTranslation } from 'react-i18next';
import { isSscc, labelOf, partsOf } from '../../../core/index.js';
import LinkText from '../../components/display/LinkText';
import Text from '../../components/display/Text';
import Column from '../../components/layout/Column';
import { formatClock, formatContents, joinParts } from '../../utils/format';
import {
  labelParts,
  problemText,
  warningTexts,
} from '../../utils/scanMessages';

/**
 * The lines that name a unit. All but `code.key` is optional. `underProduct` leaves
 * out the product's name, and `opens` draws its contents as a link.
 */
export default function CodeSummary({
  code,
  productName,
  underProduct,
  opens,
  children,
}) {
  const { t } = useTranslation();
  const {
    key,
    level,
    scannedAt,
    manual,
    ticked,
    contents,
    contentsKnown,
    childCount,
    insideKey,
    leavesKey,
  } = code;
  const { gtin, serial, sscc } = partsOf(key);
  const levelName = level && t(`level.${level}`);
  const { content, lot, expiry } = labelParts(t, code, productName);
  const details = joinParts(
    gtin && levelName,
    childCount > 0 && !contents && t('code.childCount', { count: childCount }),
    lot,
    expiry,
    scannedAt && formatClock(t, scannedAt),
    ticked ? t('code.ticked') : manual && t('code.typed'),
  );
  const holds = contents && formatContents(t, contents);
  // What the label says it holds is shown only if no contents are on record.
  const holdsNone = !contents && !childCount;
  const isUnknown = contents === null && isSscc(key) && !contentsKnown;
  const note = (text, color = 'textMuted') =>
    text ? (
      <Text key={text} variant="label" color={color}>
        {text}
      </Text>
    ) : null;

  return (
    <Column gap="xxs" grow>
      {!(gtin && underProduct) && (
        <Text variant="value" numberOfLines={2}>
          {gtin
            ? (productName ?? t('code.gtinIs', { gtin }))
            : (levelName ?? t('code.container'))}
        </Text>
      )}
      <Text variant="code">{sscc ?? t('code.serialIs', { serial })}</Text>
      {holds && opens ? <LinkText>{holds}</LinkText> : note(holds, 'infoText')}
      {note(holdsNone && !contentsKnown && content, 'infoText')}
      {note(holdsNone && contentsKnown && t('code.empty'))}
      {note(isUnknown && !content && t('code.contentsUnknown'))}
      {note(leavesKey && t('code.leaves', { container: labelOf(leavesKey) }))}
      {note(insideKey && t('code.inside', { container: labelOf(insideKey) }))}
      {note(details)}
      {warningTexts(t, code).map(text => note(text, 'warningText'))}
      {note(problemText(t, code), 'dangerText')}
      {children}
    </Column>
  );
}
