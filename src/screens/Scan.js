import { useTranslation } from 'react-i18next';
import { OPERATIONS } from '../../core/index.js';
import Loading from '../components/Loading';
import { useDraft } from '../store';
import useScanModeAction from './hooks/useScanModeAction';
import Page from './parts/Page';
import ScanCatcher from './parts/ScanCatcher';
import ChildTable from './scan/ChildTable';
import Parent from './scan/Parent';
import Prompt from './scan/Prompt';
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
  const { effect, hasParent } = OPERATIONS[op] ?? {};
  return (
    <Page
      compact
      title={op && t(`op.${op}`)}
      subtitle={docNumber}
      action={useScanModeAction()}
    >
      {ready ? (
        <>
          <Reader />
          <Tally />
          {hasParent && <Parent />}
          {effect === 'unpack' ? <ChildTable /> : <ScanLists />}
          <ScanFooter />
          <Prompt />
        </>
      ) : (
        <>
          <Loading label={t('scan.pulling')} />
          <ScanCatcher refusal={t('scanner.notYet')} />
        </>
      )}
    </Page>
  );
}
