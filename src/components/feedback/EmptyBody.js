import Body from '../layout/Body';
import EmptyState from './EmptyState';

/** An EmptyState outside a list, which scrolls if its text is large. */
export default function EmptyBody(props) {
  return (
    <Body>
      <EmptyState {...props} />
    </Body>
  );
}
