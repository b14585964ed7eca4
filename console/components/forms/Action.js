import { useRef, useState } from 'react';
import { refresh } from '../../refresh.js';
import Button from '../Button.js';
import Dialog from '../Dialog.js';
import Form from './Form.js';

/**
 * A button that opens a form in a dialog. With `outcome`, the dialog stays open
 * to show what `onSubmit` returned. Other props are the form's.
 */
export default function Action({
  label,
  look = 'quiet',
  title = label,
  submitLabel = label,
  onSubmit,
  outcome,
  onClose,
  children,
  ...form
}) {
  const [isOpen, setOpen] = useState(false);
  const [result, setResult] = useState();
  const wasRefused = useRef(false);

  const open = () => {
    setResult(undefined);
    setOpen(true);
  };

  const closed = () => {
    setOpen(false);
    onClose?.();
    // A refusal often means that the page behind was out of date.
    if (wasRefused.current) {
      refresh();
    }
  };

  const content = close =>
    result ? (
      <>
        {outcome(result)}
        <div className="row answers">
          <Button look="primary" onClick={close}>
            Done
          </Button>
        </div>
      </>
    ) : (
      <Form
        {...form}
        submitLabel={submitLabel}
        onCancel={close}
        onSubmit={async (...values) => {
          try {
            const reply = await onSubmit(...values);
            return outcome ? setResult(reply) : close();
          } catch (refusal) {
            wasRefused.current = true;
            throw refusal;
          }
        }}
      >
        {children}
      </Form>
    );

  return (
    <>
      <Button look={look} onClick={open}>
        {label}
      </Button>
      {isOpen && (
        <Dialog title={title} onClose={closed}>
          {content}
        </Dialog>
      )}
    </>
  );
}
