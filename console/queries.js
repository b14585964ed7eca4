import { useMemo } from 'react';
import { useSearchParams } from 'react-router';
import useSWR from 'swr';
import useSWRInfinite from 'swr/infinite';
import { read, withQuery } from './api.js';
import { refresh, useRefreshed } from './refresh.js';

const OPTIONS = { shouldRetryOnError: false, dedupingInterval: 0 };

// By default only the first page is read again, and the rest go stale.
const PAGED = { ...OPTIONS, revalidateAll: true };

export const useQuery = path => useRefreshed(useSWR(path, read, OPTIONS));

/** A list that the server pages by cursor, as `{ rows, total, onMore }`. */
export function usePages(path, filters, field) {
  const query = useSWRInfinite(
    (_, last) =>
      last && !last.cursor
        ? null
        : withQuery(path, { ...filters, cursor: last?.cursor }),
    read,
    PAGED,
  );
  useRefreshed(query);
  const pages = query.data;
  return {
    error: query.error,
    mutate: query.mutate,
    data: pages && {
      rows: pages.flatMap(page => page[field]),
      total: pages[0].total,
      onMore: pages.at(-1).cursor
        ? () => query.setSize(pages.length + 1)
        : undefined,
    },
  };
}

/** Filters live in the address, so that Back and reloading keep them. */
export function useFilters() {
  const [params, setParams] = useSearchParams();
  const filters = Object.fromEntries(params);

  async function setFilters(change) {
    const next = { ...filters, ...change };
    if (withQuery('', next) === withQuery('', filters)) {
      // The same question again asks for today's answer.
      await refresh();
    } else {
      setParams(next, { replace: true });
    }
  }
  return [filters, setFilters];
}

/** The list at `path`, which is empty until it has loaded. */
export const useList = path => useQuery(path).data ?? [];

/** The company's locations, and then its partners. */
export const usePlaces = () => [
  ...useList('/locations'),
  ...useList('/partners'),
];

/** Returns a function from a GLN to its place's name, or the GLN itself. */
export function usePlaceNames() {
  const names = new Map(usePlaces().map(({ gln, name }) => [gln, name]));
  return gln => names.get(gln) ?? gln;
}

// More would make an address longer than proxies take.
const GTINS_PER_ADDRESS = 400;

function productsPath(gtins) {
  const wanted = [...new Set(gtins)].filter(Boolean).sort();
  if (wanted.length > GTINS_PER_ADDRESS) {
    return '/products';
  }
  return (
    wanted.length > 0 && withQuery('/products', { gtins: wanted.join(' ') })
  );
}

/** Product names by main or alternate GTIN, for at least these `gtins`. */
export function useProductNames(gtins) {
  const { data } = useQuery(productsPath(gtins));
  return useMemo(
    () =>
      new Map(
        data?.flatMap(({ gtin, altGtins, name }) =>
          [gtin, ...altGtins].map(each => [each, name]),
        ),
      ),
    [data],
  );
}
