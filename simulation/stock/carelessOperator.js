import { Operator } from './operator.js';

// The simulated day is 3 March 2031.
const WRONG_DETAILS = ['10WRONG', '17310302', '17310303', '1740010110WRONG'];

/** Also scans labels of goods that are elsewhere, and labels that are misprinted. */
export class CarelessOperator extends Operator {
  async scan(thing) {
    const { random, day } = this;
    const other = random.pick(Array.from(day.floor.things));
    if (!other || random.next() > 0.3) {
      return super.scan(thing);
    }
    day.tally('wrong scans');
    const details = other.lot && random.pick(['', '', ...WRONG_DETAILS]);
    return super.scan({
      ...other,
      ...(details && {
        name: `${other.name} with ${details}`,
        label: `${other.key}\u001d${details}`,
      }),
    });
  }

  /** Removes these rows, and then those that Review holds back. */
  async removeRows(keys) {
    const { phone } = this;
    const rows = phone.draft.rows.map(row => row.key);
    const isParent = keys.includes(phone.draft.parent?.key);
    for (const key of isParent ? rows : keys) {
      await phone.draft.remove(key);
    }
    const { problems } = await phone.draft.review();
    if (problems.length > 0 && phone.draft.rows.length > 0) {
      await this.removeRows(problems.map(row => row.key));
    }
  }

  async confirm() {
    const { job, phone } = this;
    await this.removeRows([]);
    const { problems, containers } = await phone.draft.review();
    if (phone.draft.finishObstacle || problems.length > 0) {
      job.finish();
      return this.discard();
    }
    job.emptied = job.emptied.filter(({ key }) =>
      containers.some(row => row.key === key),
    );
    return super.confirm();
  }

  async mend({ id, errorKeys }) {
    await this.phone.draft.open(id);
    await this.removeRows(errorKeys);
    await this.phone.draft.confirm();
  }
}
