import { useCallback, useMemo, useState } from 'react';
import { useReference, useStock } from '../../store';
import useQuery from '../hooks/useQuery';

const PAGE = 50;

// With this few codes, every group starts open.
const FEW = 30;

async function itemsOf(group, state, limit) {
  const id = `group:${group.gtin}`;
  const rows =
    limit > 0
      ? await useStock.getState().codesOf(group.gtin, { state, limit })
      : [];
  return [
    { key: id, group, limit },
    ...rows.map(row => ({ key: `${id}:${row.key}`, row, depth: 1 })),
    ...(limit > 0 && group.count > limit
      ? [{ key: `${id}:more`, more: group, limit }]
      : []),
  ];
}

/** Stock as one flat list: the codes that a search found, then each group with its open codes. */
export default function useStockItems(state, text) {
  // How many codes of each GTIN are shown.
  const [limits, setLimits] = useState({});
  const revision = useStock(stock => stock.revision);
  const products = useReference(reference => reference.products);

  const load = useCallback(async () => {
    const stock = useStock.getState();
    const { groups, rows = [] } = text.trim()
      ? await stock.search(text, state)
      : { groups: await stock.groups(state) };
    const total = groups.reduce((sum, { count }) => sum + count, 0);
    // An open group would repeat the codes that the search found.
    const usual = total <= FEW && rows.length === 0 ? PAGE : 0;
    const grouped = await Promise.all(
      groups.map(group => itemsOf(group, state, limits[group.gtin] ?? usual)),
    );
    return rows.map(row => ({ key: row.key, row })).concat(grouped.flat());
  }, [state, text, limits]);

  const show = (gtin, limit) => setLimits({ ...limits, [gtin]: limit });
  return {
    query: useQuery(
      load,
      useMemo(() => [revision, products], [revision, products]),
    ),
    toggle: ({ group, limit }) => show(group.gtin, limit > 0 ? 0 : PAGE),
    showMore: ({ more, limit }) => show(more.gtin, limit * 2),
  };
}
