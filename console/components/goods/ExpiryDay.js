import moment from 'moment';
import { dayOf } from '../../../core/docNumber.js';
import Chip from '../Chip.js';

const SOON_DAYS = 90;

export const dayIn = days => dayOf(moment().add(days, 'days'));

export default function ExpiryDay({ value }) {
  return (
    value && (
      <>
        <time>{value}</time>{' '}
        {value < dayIn(0) ? (
          <Chip tone="danger">Expired</Chip>
        ) : (
          value <= dayIn(SOON_DAYS) && <Chip tone="warning">Soon</Chip>
        )}
      </>
    )
  );
}
