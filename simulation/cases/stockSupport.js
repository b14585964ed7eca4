import { begin, scan } from '../support/operator.js';
import { A, B, BOX, OTHER_BOX, PALLET, phonesAt, syncAll } from './support.js';

/** `phonesAt`, with ways to work in which each scan and each Confirm takes a minute. */
export async function atWork(t, ...operators) {
  const phones = await phonesAt(t, ...operators);

  /** Begins an event and scans, giving `answer`, or yes, to whatever the phone asks. */
  async function open(phone, op, labels, options = {}) {
    await begin(phone, op, options);
    for (const label of labels) {
      phones.wait();
      await scan(phone, label);
      await phone.draft.answer(options.answer ?? true);
    }
    if (options.allChildren) {
      await phone.draft.setAllChildren(true);
    }
  }

  async function confirm(phone) {
    phones.wait();
    const event = await phone.draft.confirm();
    await phone.sync.sync();
    return event;
  }

  async function record(phone, ...event) {
    await open(phone, ...event);
    return confirm(phone);
  }

  return {
    phones,
    open,
    confirm,
    record,

    async buildPallet(phone) {
      await record(phone, 'aggregation', [BOX, A]);
      await record(phone, 'aggregation', [OTHER_BOX, B]);
      await record(phone, 'aggregation', [PALLET, BOX, OTHER_BOX]);
    },

    /** Every phone sends its work, and then learns of the others'. */
    settle: () => syncAll(...phones, ...phones),
  };
}
