import { useTranslation } from 'react-i18next';
import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import useCodeLinks from '../codes/useCodeLinks';

function levelLink(t, { key, sscc, level }) {
  const other = level === 'case' ? 'pallet' : 'case';
  return (
    sscc && {
      label: t(`scan.markAs.${other}`),
      onPress: () => useDraft.getState().setLevel(key, other).catch(showError),
    }
  );
}

/** What a tap on a scanned row does, if anything: open its contents, or change its level. */
export default function useRowLink(row) {
  const { t } = useTranslation();
  const { toContents } = useCodeLinks();
  return row && (toContents(row) ?? levelLink(t, row));
}
