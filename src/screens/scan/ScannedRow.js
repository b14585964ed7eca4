import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListItem from '../../components/layout/ListItem';
import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import Unit from '../codes/Unit';
import useCodeLinks from '../codes/useCodeLinks';
import RemoveButton from './RemoveButton';
import SwipeToRemove from './SwipeToRemove';
import useRemoveCode from './useRemoveCode';

function levelLink(t, { key, sscc, level }) {
  const other = level === 'case' ? 'pallet' : 'case';
  return (
    sscc && {
      label: t(`scan.markAs.${other}`),
      onPress: () => useDraft.getState().setLevel(key, other).catch(showError),
    }
  );
}

function ScannedRow({ row }) {
  const { t } = useTranslation();
  const { toContents } = useCodeLinks();
  const remove = useRemoveCode(row.key);
  const rejected = useDraft(draft => draft.event?.errorKeys.includes(row.key));
  // In a browser, a drag ends in a click on the row.
  const [swiping, setSwiping] = useState(false);
  const link = toContents(row) ?? levelLink(t, row);
  return (
    <ListItem>
      <SwipeToRemove
        label={t('common.remove')}
        swiping={swiping}
        onSwiping={setSwiping}
        onRemove={remove}
      >
        <Unit
          code={rejected ? { ...row, problem: row.problem ?? 'rejected' } : row}
          link={link && { ...link, disabled: swiping }}
        >
          <RemoveButton code={row.key} />
        </Unit>
      </SwipeToRemove>
    </ListItem>
  );
}

export default memo(ScannedRow);
