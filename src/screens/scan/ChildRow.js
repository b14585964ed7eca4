import { memo } from 'react';
import CheckRow from '../../components/CheckRow';
import CodeSummary from '../../components/CodeSummary';
import ListItem from '../../components/ListItem';
import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import useProductName from '../hooks/useProductName';

function ChildRow({ code, checked }) {
  return (
    <ListItem>
      <CheckRow
        checked={checked}
        onChange={() =>
          useDraft.getState().toggleChild(code.key).catch(showError)
        }
      >
        <CodeSummary
          code={code}
          productName={useProductName(code.gtin || code.contentGtin)}
        />
      </CheckRow>
    </ListItem>
  );
}

export default memo(ChildRow);
