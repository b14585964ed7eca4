import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListItem from '../../components/layout/ListItem';
import { useDraft } from '../../store';
import Unit from '../codes/Unit';
import RemoveButton from './RemoveButton';
import SwipeToRemove from './SwipeToRemove';
import useRemoveCode from './useRemoveCode';
import useRowLink from './useRowLink';

function ScannedRow({ row }) {
  const { t } = useTranslation();
  const remove = useRemoveCode(row.key);
  const rejected = useDraft(draft => draft.event?.errorKeys.includes(row.key));
  // In a browser, a drag ends in a click on the row.
  const [swiping, setSwiping] = useState(false);
  const link = useRowLink(row);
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
