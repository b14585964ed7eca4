import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dropdown from '../../components/forms/Dropdown';
import { useDraft, useReference } from '../../store';
import { joinParts } from '../../utils/format';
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
  const placeNames = useReference(reference => reference.placeNames);
  const [entering, setEntering] = useState(!pickListId && pickLines.length > 0);

  // The goods of an event that is being edited have already moved.
  if (event.eventTime) {
    return null;
  }

  const issued = pickLists.filter(list => list.op === op);
  const isWithdrawn = pickListId && !issued.some(({ id }) => id === pickListId);
  const value = pickListId ?? (entering ? ENTERED : NONE);

  const itemOf = ({
    id,
    name,
    counterpartGln,
    orderNumber,
    lines,
    started,
  }) => ({
    value: id,
    label: name,
    detail: joinParts(
      placeNames.get(counterpartGln) ?? counterpartGln,
      orderNumber,
      started && t('preparation.listStarted'),
      t('picking.left', {
        count: lines.reduce((sum, line) => sum + line.expectedQty, 0),
      }),
    ),
  });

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
          ...issued.map(itemOf),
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
