import { isSscc } from '../gs1/index.js';

export const isContainer = (key, view) =>
  isSscc(key) || view.knowsContentsOf(key);

/** Known to hold nothing, unlike a container that nobody has looked into. */
export const isEmpty = (key, view) =>
  view.knowsContentsOf(key) && !view.hasChildren(key);

/**
 * Level follows contents. With none it is `declared`: the level that the
 * container had when it was full, or the operator's word on a bare SSCC.
 */
export function levelFrom({ key, holdsAny, holdsContainers, declared }) {
  if (holdsAny) {
    return holdsContainers ? 'pallet' : 'case';
  }
  if (declared === 'case' || declared === 'pallet') {
    return declared;
  }
  return isSscc(key) ? 'pallet' : 'item';
}

export function levelOf(key, view, declared) {
  const children = view.childrenOf(key);
  const isBare = isSscc(key) && !view.knowsContentsOf(key);
  return levelFrom({
    key,
    holdsAny: children.length > 0,
    holdsContainers: children.some(child => isContainer(child, view)),
    declared: (isBare && declared) || view.get(key)?.level,
  });
}

/** How many pallets, cases and items lie below a code, or null if none is known. */
export function contentsOf(key, view) {
  if (!view.hasChildren(key)) {
    return null;
  }
  const contents = { pallet: 0, case: 0, item: 0 };
  for (const inner of view.descendantsOf(key)) {
    contents[levelOf(inner, view)] += 1;
  }
  return contents;
}
