import { useTranslation } from 'react-i18next';
import { isSscc, labelOf, partsOf } from '../../core/index.js';
import {
  formatClock,
  formatDate,
  formatContents,
  joinParts,
} from '../utils/format';
import { problemText, warningTexts } from '../utils/scanMessages';
import Column from './Column';
import LinkText from './LinkText';
import Text from './Text';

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
    lot,
    expiry,
    scannedAt,
    manual,
    contents,
    childCount,
    insideKey,
    problem,
  } = code;
  const { gtin, serial, sscc } = partsOf(key);
  const levelName = level && t(`level.${level}`);
  const details = joinParts(
    gtin && levelName,
    childCount > 0 && !contents && t('code.childCount', { count: childCount }),
    lot && t('code.lotIs', { lot }),
    expiry && t('code.expiresOn', { date: formatDate(t, expiry) }),
    scannedAt && formatClock(t, scannedAt),
    manual && t('code.typed'),
  );
  const holds = contents && formatContents(t, contents);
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
      {note(contents === null && isSscc(key) && t('code.contentsUnknown'))}
      {note(insideKey && t('code.inside', { container: labelOf(insideKey) }))}
      {note(details)}
      {warningTexts(t, code).map(text => note(text, 'warningText'))}
      {note(problem && problemText(t, problem), 'dangerText')}
      {children}
    </Column>
  );
}
