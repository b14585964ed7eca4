import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dropdown from '../../components/Dropdown';
import { useDraft, useEvents, useReference } from '../../store';
import { showError } from '../../utils/toast';
import AddPickLine from './AddPickLine';
import PickLineField from './PickLineField';

const NONE = 'none';
const ENTERED = 'entered';

/** A list that the administrator issued, one entered here, or none. */
export default function PickList({ event, error, onScanning }) {
  const { t } = useTranslation();
  const { op, pickListId, pickLines } = event;
  const { choosePickList, setPickLines } = useDraft.getState();
  const pickLists = useReference(reference => reference.pickLists);
  const taken = useEvents(events => events.takenPickLists);
  const [entering, setEntering] = useState(!pickListId && pickLines.length > 0);

  // The goods of an event that is being edited have already moved.
  if (event.eventTime) {
    return null;
  }

  const issued = pickLists.filter(
    list =>
      list.op === op && (list.id === pickListId || !taken.includes(list.id)),
  );
  const isWithdrawn = pickListId && !issued.some(({ id }) => id === pickListId);
  const value = pickListId ?? (entering ? ENTERED : NONE);

  function choose(chosen) {
    if (chosen !== value) {
      setEntering(chosen === ENTERED);
      choosePickList(issued.find(({ id }) => id === chosen) ?? null).catch(
        showError,
      );
    }
  }

  const replaceLine = (gtin, ...lines) =>
    setPickLines(
      pickLines.flatMap(line => (line.gtin === gtin ? lines : line)),
    ).catch(showError);

  return (
    <>
      <Dropdown
        label={t('event.pickList')}
        items={[
          { value: NONE, label: t('picking.none') },
          ...issued.map(({ id, name }) => ({ value: id, label: name })),
          ...(isWithdrawn
            ? [{ value: pickListId, label: t('picking.withdrawn') }]
            : []),
          { value: ENTERED, label: t('picking.enter') },
        ]}
        value={value}
        error={error}
        onChange={choose}
      />
      {pickLines.map(({ gtin, expectedQty }) => (
        <PickLineField
          key={gtin}
          gtin={gtin}
          quantity={expectedQty}
          editable={entering}
          onChange={quantity =>
            replaceLine(gtin, { gtin, expectedQty: quantity })
          }
          onRemove={() => replaceLine(gtin)}
        />
      ))}
      {entering && <AddPickLine onScanning={onScanning} />}
    </>
  );
}
