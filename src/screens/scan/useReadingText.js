import { useTranslation } from 'react-i18next';
import { joinParts } from '../../utils/format';
import { labelParts } from '../../utils/scanMessages';
import useProductName from '../codes/useProductName';

/** What a barcode with no key says. */
export default function useReadingText(reading = {}) {
  const { t } = useTranslation();
  const { gtin, serial, contentGtin, expiry, bestBefore } = reading;
  const name = useProductName(gtin ?? contentGtin);
  const parts = labelParts(
    t,
    { ...reading, expiry: expiry ?? bestBefore },
    name,
  );
  return (
    joinParts(
      gtin && (name ?? t('code.gtinIs', { gtin })),
      serial && t('code.serialIs', { serial }),
      parts.content,
      parts.lot,
      parts.expiry,
    ) || t('scan.otherFields')
  );
}
