import { isSscc } from '../gs1/index.js';

const isContainer = (key, view) => view.hasChildren(key) || isSscc(key);

/** Level follows contents. `declared` is the operator's word on a bare SSCC. */
export function levelFrom({ key, holdsAny, holdsContainers, declared }) {
  if (holdsAny) {
    return holdsContainers ? 'pallet' : 'case';
  }
  if (!isSscc(key)) {
    return 'item';
  }
  return declared === 'case' ? 'case' : 'pallet';
}

export function levelOf(key, view, declared = view.get(key)?.level) {
  const children = view.childrenOf(key);
  return levelFrom({
    key,
    holdsAny: children.length > 0,
    holdsContainers: children.some(child => isContainer(child, view)),
    declared,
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
