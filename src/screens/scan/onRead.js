import { useDraft } from '../../store';
import { showError } from '../../utils/toast';

export const onRead = read => useDraft.getState().scan(read).catch(showError);

export const onFrame = symbols =>
  useDraft.getState().scanFrame(symbols).catch(showError);
