import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RadioGroup from '../../components/RadioGroup';
import Strip from '../../components/Strip';
import { useDraft } from '../../store';
import ExpectedList from './ExpectedList';
import ScannedList from './ScannedList';

/** The scanned codes and, with a picking list, a switch to its expected lines. */
export default function ScanLists() {
  const { t } = useTranslation();
  const hasList = useDraft(draft => draft.picking !== null);
  const [shown, setShown] = useState('expected');
  return (
    <>
      {hasList && (
        <Strip flush>
          <RadioGroup
            label={t('scan.show')}
            options={[
              { value: 'expected', label: t('scan.expected') },
              { value: 'scanned', label: t('scan.scanned') },
            ]}
            value={shown}
            onChange={setShown}
          />
        </Strip>
      )}
      {hasList && shown === 'expected' ? <ExpectedList /> : <ScannedList />}
    </>
  );
}
