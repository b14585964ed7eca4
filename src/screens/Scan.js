import { useTranslation } from 'react-i18next';
import { OPERATIONS } from '../../core/index.js';
import { useDraft } from '../store';
import Page from './page/Page';
import useCameraAction from './reader/useCameraAction';
import ChildTable from './scan/ChildTable';
import Parent from './scan/Parent';
import Prompt from './scan/Prompt';
import Pulling from './scan/Pulling';
import Reader from './scan/Reader';
import ScanFooter from './scan/ScanFooter';
import ScanLists from './scan/ScanLists';
import Tally from './scan/Tally';

// Each part takes what it shows from the store, so a scan redraws one row and the counter.
export default function Scan() {
  const { t } = useTranslation();
  const op = useDraft(draft => draft.event?.op);
  const docNumber = useDraft(draft => draft.event?.docNumber);
  const ready = useDraft(draft => draft.ready);
  const { unpacks, hasParent } = OPERATIONS[op] ?? {};
  return (
    <Page
      compact
      title={op && t(`op.${op}`)}
      subtitle={docNumber}
      action={useCameraAction()}
    >
      {ready ? (
        <>
          <Reader />
          <Tally />
          {hasParent && <Parent />}
          {unpacks ? <ChildTable /> : <ScanLists />}
          <ScanFooter />
          <Prompt />
        </>
      ) : (
        <Pulling />
      )}
    </Page>
  );
}
