import { Link } from 'react-router';
import { labelOf } from '../../../core/gs1/index.js';
import { withQuery } from '../../api.js';

export default function CodeLink({ value }) {
  return (
    <Link className="code" to={withQuery('/history', { code: value })}>
      {labelOf(value)}
    </Link>
  );
}
