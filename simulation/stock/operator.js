import { begin, scan } from '../support/operator.js';
import { isContainer } from './floor.js';
import { chooseJob } from './jobs.js';

/** Works one phone, and scans only what is really being handled. */
export class Operator {
  /** The jobs that were confirmed, by event id. */
  done = new Map();

  /** `day` is what all operators share; see `play`. */
  constructor(day, phone, name) {
    Object.assign(this, { day, phone, name, random: day.random });
    this.site = phone.reference.location;
  }

  note(text) {
    this.day.note(`${this.name} ${text}`);
  }

  /** One thing that takes moments, so that no colleague comes between. */
  async act() {
    const isFinished = this.job && !(await this.handleNext());
    if (!this.job) {
      await this.start();
    }
    if (this.job && (isFinished || this.random.next() < this.haste)) {
      await this.confirm();
    }
  }

  async start() {
    const { day, phone, site } = this;
    const job = (this.job = chooseJob({ ...day, site }));
    this.haste = this.random.pick([0.1, 0.4, 0.8]);
    await begin(phone, job.op, { to: job.counterpart });
    this.id = phone.draft.event.id;
    this.note(`begins ${job.op} ${this.id} ${job.counterpart ?? ''}`);
    if (job.parent && !(await this.scanParent())) {
      await this.discard();
    } else if (job.takesAll) {
      await phone.draft.setAllChildren(true);
      day.floor.empty(job.parent);
      this.note('takes everything out');
    } else if (!(await this.handleNext())) {
      await this.discard();
    }
  }

  /** Whether the phone took the label. */
  async scan({ name, key, label }) {
    const { phone } = this;
    this.day.moment();
    const verdict = await scan(phone, label);
    this.note(`scans ${name}: ${verdict.outcome} ${verdict.reason ?? ''}`);
    while (phone.draft.prompt) {
      const { reason } = phone.draft.prompt;
      const yes = reason !== 'contents' || !this.job.isParentEmpty;
      this.note(`answers ${yes} about ${reason}`);
      await phone.draft.answer(yes);
    }
    const { parent, rows } = phone.draft;
    return (
      verdict.outcome !== 'refuse' &&
      [parent, ...rows].some(row => row?.key === key)
    );
  }

  /**
   * Of a tote that has just turned up, only the operator knows whether it is
   * full. One who is shown the opposite, and is not asked, leaves it alone.
   */
  async scanParent() {
    const { parent, turnedUp, isParentEmpty } = this.job;
    if (!(await this.scan(parent))) {
      return false;
    }
    return !turnedUp || isParentEmpty === !this.phone.draft.parent.contents;
  }

  /** Whether a thing was handled. Now and then a label inside it is read too. */
  async handleNext() {
    const { job, random, day } = this;
    const choices = job.choices();
    const outermost = choices.filter(thing => !thing.parent);
    const containers = outermost.filter(isContainer);
    const thing = random.pick([
      ...choices,
      ...outermost,
      ...containers,
      ...containers,
    ]);
    if (!thing || job.takesAll) {
      return false;
    }
    const inner =
      random.next() < 0.2 &&
      random.pick(choices.filter(({ parent }) => parent === thing));
    const isInnerFirst = inner && random.next() < 0.5;
    let hasInner = isInnerFirst && (await this.scan(inner));
    if (!(await this.scan(thing))) {
      if (hasInner) {
        await this.phone.draft.remove(inner.key);
      }
      return false;
    }
    hasInner ||= inner && !isInnerFirst && (await this.scan(inner));
    if (day.isInOpenDraft(thing)) {
      day.tally("scanned while in a colleague's draft");
    }
    job.take(thing, hasInner ? inner : undefined);
    return true;
  }

  /** A draft that Review holds back stays open, to be tried again later. */
  async confirm() {
    const { job, phone } = this;
    this.day.moment();
    for (const { key, name } of job.emptied.splice(0)) {
      this.note(`says that ${name} is empty`);
      await phone.draft.declareEmpty(key);
      await this.day.quiet();
    }
    const { problems } = await phone.draft.review();
    if (problems.length > 0) {
      this.note(`is held back: ${problems[0].key} ${problems[0].problem}`);
      return;
    }
    await phone.draft.confirm();
    this.note('confirms');
    job.finish();
    this.done.set(this.id, job);
    this.job = undefined;
  }

  async discard() {
    this.note('discards the draft');
    await this.phone.draft.close();
    await this.phone.events.deleteDraft(this.id);
    this.job = undefined;
  }

  async restartPhone() {
    this.note('restarts');
    await this.phone.restart();
    if (this.job) {
      await this.phone.draft.open(this.id);
    }
  }

  /** A true event is rejected only while the server lacks an earlier one. */
  async mend({ id }) {
    await this.phone.events.retry(id);
  }

  async mendFailed() {
    for (const event of await this.phone.events.list({ status: 'failed' })) {
      this.note(`mends ${event.id}: ${event.error}`);
      this.day.tally('rejected');
      await this.mend(event);
      await this.day.quiet();
    }
  }
}
