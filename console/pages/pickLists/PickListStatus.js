import Chip from '../../components/Chip.js';

const LOOKS = {
  open: ['info', 'Open'],
  started: ['info', 'Partly picked'],
  picked: ['success', 'Picked'],
  closed: ['warning', 'Closed'],
};

export default function PickListStatus({ list: { status, lines } }) {
  const isStarted = status === 'open' && lines.some(line => line.scannedQty);
  const [tone, words] = LOOKS[isStarted ? 'started' : status];
  return <Chip tone={tone}>{words}</Chip>;
}
