import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../utils/errorMessage';
import { noteShownError } from '../../utils/shownErrors';
import { showError } from '../../utils/toast';

/**
 * `[run, busy, problem]` for a task that a second tap must not repeat. A failure
 * is a toast, or with `inline` the `{ code, title, text }` in `problem`.
 */
export default function useAction(task, { inline = false } = {}) {
  const { t } = useTranslation();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  async function run(...args) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await task(...args);
    } catch (thrown) {
      if (inline) {
        noteShownError(thrown);
        setError(thrown);
      } else {
        showError(thrown);
      }
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [run, busy, error && { code: error.code, ...errorMessage(t, error) }];
}
