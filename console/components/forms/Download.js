import { download } from '../../api.js';
import Form from './Form.js';

/** A button that saves the file at `path`, and says why if it cannot. */
export default function Download({
  path,
  filename,
  label = 'Download',
  look = '',
}) {
  return (
    <Form
      inline
      look={look}
      submitLabel={label}
      onSubmit={() => download(path, filename)}
    />
  );
}
