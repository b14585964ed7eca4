import Chip from './Chip.js';

/** "Active", or the word in `ended`, such as "Revoked". */
export default function Access({ ended }) {
  return <Chip tone={ended ? 'danger' : 'success'}>{ended || 'Active'}</Chip>;
}
