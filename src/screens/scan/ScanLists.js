import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RadioGroup from '../../components/forms/RadioGroup';
import Strip from '../../components/layout/Strip';
import { useDraft } from '../../store';
import Outstanding from '../deliveries/Outstanding';
import ExpectedList from './ExpectedList';
import ScannedList from './ScannedList';

/** The scanned codes and, with a picking list or a delivery, a switch to what is expected. */
export default function ScanLists() {
  const { t } = useTranslation();
  const hasList = useDraft(draft => draft.picking !== null);
  const hasDelivery = useDraft(draft => Boolean(draft.event?.deliveryId));
  const expects = hasList || hasDelivery;
  const Expected = hasList ? ExpectedList : Outstanding;
  const [shown, setShown] = useState('expected');
  return (
    <>
      {expects && (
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
      {expects && shown === 'expected' ? <Expected /> : <ScannedList />}
    </>
  );
}
