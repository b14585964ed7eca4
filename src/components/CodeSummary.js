import { useTranslation } from 'react-i18next';
import { isSscc, labelOf, MAX_NESTING, partsOf } from '../../core/index.js';
import {
  formatClock,
  formatDate,
  formatLevels,
  joinParts,
} from '../utils/format';
import { reasonText, warningTexts } from '../utils/scanMessages';
import Column from './Column';
import Text from './Text';

/** The lines that name a unit. All but `code.key` is optional; `underProduct` leaves out the product's name. */
export default function CodeSummary({
  code,
  productName,
  underProduct,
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
      {contents
        ? note(
            t('code.holds', { contents: formatLevels(t, contents) }),
            'infoText',
          )
        : note(contents === null && isSscc(key) && t('code.contentsUnknown'))}
      {note(insideKey && t('code.inside', { container: labelOf(insideKey) }))}
      {note(details)}
      {warningTexts(t, code).map(text => note(text, 'warningText'))}
      {note(
        problem && reasonText(t, { reason: problem, limit: MAX_NESTING }),
        'dangerText',
      )}
      {children}
    </Column>
  );
}
