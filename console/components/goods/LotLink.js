import { Link } from 'react-router';
import { withQuery } from '../../api.js';

export default function LotLink({ gtin, lot }) {
  return gtin && lot ? (
    <Link to={withQuery('/lots', { code: gtin, lot })}>{lot}</Link>
  ) : (
    lot
  );
}
