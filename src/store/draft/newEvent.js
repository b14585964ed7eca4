import { v4 as uuid } from 'react-native-uuid/dist/v4.js';
import { dayOf, formatDocNumber } from '../../../core/index.js';

export const newId = () => uuid();

/**
 * A draft's fields, and `numberWith`, which writes its number in any pattern.
 * No number is drawn for one that comes with its `docNumber`.
 */
export async function newEvent(app, op, docNumber) {
  const { events, user, device, now: clock } = app.workspace();
  const { config, location } = app.useReference.getState();
  const now = clock();
  const sequence = !docNumber && (await events.drawSequence(dayOf(now)));
  const numberWith = ({ docNumberPattern }) =>
    formatDocNumber(docNumberPattern, {
      op,
      now,
      sequence,
      deviceId: device.id,
    });
  const event = {
    id: newId(),
    op,
    status: 'draft',
    userId: user.id,
    siteGln: location.gln,
    siteType: location.type,
    docNumber: docNumber || numberWith(config),
    docNumberDrawn: !docNumber,
    counterpartGln: null,
    reason: null,
    parent: null,
    allChildren: false,
    pickListId: null,
    pickLines: [],
    config,
    createdAt: now,
    listedAt: now,
    flags: [],
    errorKeys: [],
  };
  return { event, numberWith };
}
