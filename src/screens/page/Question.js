import Dialog from '../../components/feedback/Dialog';
import ScanCatcher from '../reader/ScanCatcher';

/** A Dialog holds the focus, so it needs its own ScanCatcher. `onRead` is optional. */
export default function Question({ onRead, children, ...dialog }) {
  return (
    <Dialog {...dialog}>
      {children}
      <ScanCatcher onRead={onRead} />
    </Dialog>
  );
}
