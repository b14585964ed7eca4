import { memo } from 'react';
import CheckRow from '../../components/forms/CheckRow';
import ListItem from '../../components/layout/ListItem';
import { useDraft } from '../../store';
import { showError } from '../../utils/toast';
import CodeSummary from '../codes/CodeSummary';
import useProductName from '../codes/useProductName';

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
