import { OPERATIONS } from '../../core/index.js';
import { PRESENT } from './history.js';
import { addToSite, showToSite } from './siteViews.js';

/** Adds to each site's view the codes that it scanned, and those that came to it. */
export async function widenViews(
  scope,
  { history, subject, arrivals },
  changed,
) {
  const isChanged = new Set(changed);
  const views = new Map();
  // With a time, the code brings the contents that it had then.
  function add(siteGln, code, time = null) {
    if (!views.has(siteGln)) {
      views.set(siteGln, { changedIds: new Set(), others: [] });
    }
    if (isChanged.has(code)) {
      views.get(siteGln).changedIds.add(code.id);
    }
    if (!isChanged.has(code) || time !== null) {
      views.get(siteGln).others.push([code.id, time]);
    }
  }

  const { event, steps } = subject;
  if (!OPERATIONS[event.op].onlyCounts && scope.sites.has(event.siteGln)) {
    for (const { key } of steps) {
      const code = history.codes.get(key);
      if (code.rows.length > 0) {
        add(event.siteGln, code);
      }
    }
  }
  for (const code of changed) {
    const siteGln = history.entryAt(code.key, PRESENT)?.siteGln;
    if (scope.sites.has(siteGln)) {
      add(siteGln, code);
    }
  }
  for (const { key, time, siteGln } of arrivals) {
    const code = history.codes.get(key);
    // Contents are shown to the site where their container is when they follow it.
    const contentsFollow =
      code.levelsInside === 0 ||
      (isChanged.has(code) &&
        history.entryAt(key, PRESENT)?.siteGln === siteGln &&
        code.events.every(other => other.lastTime < time));
    add(siteGln, code, contentsFollow ? null : time);
  }

  for (const [siteGln, { changedIds }] of views) {
    await addToSite(scope, siteGln, Array.from(changedIds));
  }
  for (const [siteGln, { others }] of views) {
    await showToSite(scope, siteGln, others);
  }
}
