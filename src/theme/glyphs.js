import {
  ArrowDownToLine,
  Box,
  CircleCheck,
  CircleX,
  ClipboardList,
  Clock,
  FilePenLine,
  Layers,
  PackageOpen,
  PackagePlus,
  Tag,
  Trash2,
  Truck,
  Undo2,
  Warehouse,
} from './icons';

export const OPERATION_ICONS = {
  receipt: ArrowDownToLine,
  shipment: Truck,
  aggregation: PackagePlus,
  disaggregation: PackageOpen,
  return: Undo2,
  destruction: Trash2,
  inventory: ClipboardList,
};

export const LEVEL_ICONS = { item: Tag, case: Box, pallet: Layers };

/** Chip props for an event's status. */
export const STATUS_LOOKS = {
  draft: { tone: 'info', icon: FilePenLine },
  pending: { tone: 'warning', icon: Clock },
  synced: { tone: 'success', icon: CircleCheck },
  failed: { tone: 'danger', icon: CircleX },
};

/** Chip props for a code's state in stock. */
export const STATE_LOOKS = {
  inStock: { tone: 'success', icon: Warehouse },
  inbound: { tone: 'warning', icon: ArrowDownToLine },
  shipped: { tone: 'info', icon: Truck },
  destroyed: { tone: 'danger', icon: Trash2 },
};

/** Which of those a stock row has. Goods on their way here are shipped too. */
export const stateOf = row => (row.inbound ? 'inbound' : row.state);
