import { useState } from 'react';
import { createSight } from '../../../core/index.js';
import { buzz, useDeliveries, useStock } from '../../store';
import { showError, showToast } from '../../utils/toast';
import useReceive from './useReceive';

/** Opens the receipt of the delivery that a label belongs to, or else says `refusal`. */
export default function useDeliveryReader(refusal) {
  const [receive] = useReceive();
  const [isPresented] = useState(createSight);

  async function take(read) {
    const { ok, key } = useStock.getState().read(read);
    // The camera also sees a pallet label's other barcodes, which name no unit.
    const isPassing = () => (ok && !key) || !isPresented(read.text, Date.now());
    if (read.source === 'camera' && isPassing()) {
      return;
    }
    const delivery = key && (await useDeliveries.getState().deliveryOf(key));
    if (delivery) {
      await receive(delivery, read);
    } else {
      buzz('refused');
      showToast('danger', refusal);
    }
  }

  return read => take({ source: 'camera', ...read }).catch(showError);
}
