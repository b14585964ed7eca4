import { useCallback, useMemo, useState } from 'react';
import { useReference, useStock } from '../../store';
import useQuery from '../page/useQuery';

const PAGE = 50;

// With this few codes, every group starts open.
const FEW = 30;

/** A head, the rows that are shown under it, and a button if there are more. */
function itemsOf(head, rows, count, depth) {
  const { key: list, limit } = head;
  return [
    { ...head, list },
    ...rows.map(row => ({ key: `${list}:${row.key}`, row, depth })),
    ...(limit > 0 && count > limit
      ? [{ key: `${list}:more`, more: true, list, limit }]
      : []),
  ];
}

/** Stock as one flat list: each group with its open codes, then the codes that a search found. */
export default function useStockItems(state, text) {
  // How many rows of each list are shown.
  const [limits, setLimits] = useState({});
  const revision = useStock(stock => stock.revision);
  const products = useReference(reference => reference.products);

  const load = useCallback(async () => {
    const stock = useStock.getState();
    const matches = { key: `matches:${text}` };
    matches.limit = limits[matches.key] ?? PAGE;
    const { groups, rows, total } = await stock.search(
      text,
      state,
      matches.limit,
    );
    const inGroups = groups.reduce((sum, { count }) => sum + count, 0);
    // An open group would repeat the codes that the search found.
    const usual = inGroups <= FEW && total === 0 ? PAGE : 0;
    const grouped = await Promise.all(
      groups.map(async group => {
        const key = `group:${group.gtin}`;
        const limit = limits[key] ?? usual;
        const codes =
          limit > 0 ? await stock.codesOf(group.gtin, { state, limit }) : [];
        return itemsOf({ key, group, limit }, codes, group.count, 1);
      }),
    );
    return grouped
      .flat()
      .concat(total > 0 ? itemsOf({ ...matches, total }, rows, total) : []);
  }, [state, text, limits]);

  const show = (list, limit) => setLimits({ ...limits, [list]: limit });
  return {
    query: useQuery(
      load,
      useMemo(() => [revision, products], [revision, products]),
    ),
    toggle: ({ list, limit }) => show(list, limit > 0 ? 0 : PAGE),
    showMore: ({ list, limit }) => show(list, limit * 2),
  };
}
