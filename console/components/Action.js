import { useState } from 'react';
import Button from './Button.js';
import Dialog from './Dialog.js';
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

  const open = () => {
    setResult(undefined);
    setOpen(true);
  };

  const closed = () => {
    setOpen(false);
    onClose?.();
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
          const reply = await onSubmit(...values);
          return outcome ? setResult(reply) : close();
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
