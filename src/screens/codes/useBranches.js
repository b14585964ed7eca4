import { useCallback, useState } from 'react';
import { useStock } from '../../store';
import useQuery from '../page/useQuery';

async function branchesOf(key, open, depth = 0) {
  const children = await useStock.getState().children(key);
  const below = await Promise.all(
    children.map(child =>
      open.includes(child.key) ? branchesOf(child.key, open, depth + 1) : [],
    ),
  );
  return children.flatMap((child, at) => [
    { ...child, depth, isOpen: open.includes(child.key) },
    ...below[at],
  ]);
}

/** A query for the rows below a container, depth first, through those that `toggle` has opened. */
export default function useBranches(key) {
  const [open, setOpen] = useState([]);
  const query = useQuery(
    useCallback(() => branchesOf(key, open), [key, open]),
    useStock(stock => stock.revision),
  );
  const toggle = child =>
    setOpen(keys =>
      keys.includes(child)
        ? keys.filter(other => other !== child)
        : [...keys, child],
    );
  return [query, toggle];
}
