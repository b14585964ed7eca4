import Chip from '../../components/Chip.js';

export default function DeliveryStatus({ delivery }) {
  const { isVoided, announced, outstanding, writtenOff } = delivery;
  if (isVoided) {
    return <Chip tone="danger">Voided</Chip>;
  }
  if (outstanding > 0) {
    return outstanding < announced ? (
      <Chip tone="warning">Part outstanding</Chip>
    ) : (
      <Chip>On its way</Chip>
    );
  }
  return writtenOff > 0 ? (
    <Chip tone="warning">Rest written off</Chip>
  ) : (
    <Chip tone="success">Closed</Chip>
  );
}
