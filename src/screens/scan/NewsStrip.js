import { useEffect, useState } from 'react';
import { useDraft } from '../../store';
import Question from '../page/Question';
import { onRead } from './onRead';
import StatusStrip from './StatusStrip';

/** A strip that opens its `children` in a dialog, and tells `onOpen` whether that is open. */
export default function NewsStrip({
  text,
  confirm,
  onOpen,
  children,
  ...heading
}) {
  const [isOpen, setOpen] = useState(false);
  // iOS presents one modal at a time, and a question comes first.
  const isAsking = useDraft(draft => draft.prompt !== null);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    onOpen(true);
    return () => onOpen(false);
  }, [isOpen, onOpen]);
  return (
    <>
      <StatusStrip text={text} onPress={() => setOpen(true)} {...heading} />
      {isOpen && !isAsking && (
        <Question
          confirm={confirm}
          onCancel={() => setOpen(false)}
          onRead={onRead}
          {...heading}
        >
          {children}
        </Question>
      )}
    </>
  );
}
