import { useMemo } from 'react';
import { useSearchParams } from 'react-router';
import useSWR from 'swr';
import useSWRInfinite from 'swr/infinite';
import { read, withQuery } from './api.js';

const OPTIONS = { shouldRetryOnError: false, dedupingInterval: 0 };

export const useQuery = path => useSWR(path, read, OPTIONS);

/** A list that the server pages by cursor, as `{ rows, onMore }`. */
export function usePages(path, filters, field) {
  const query = useSWRInfinite(
    (_, last) =>
      last && !last.cursor
        ? null
        : withQuery(path, { ...filters, cursor: last?.cursor }),
    read,
    OPTIONS,
  );
  const pages = query.data;
  return {
    error: query.error,
    mutate: query.mutate,
    data: pages && {
      rows: pages.flatMap(page => page[field]),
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
  return [
    filters,
    change => setParams({ ...filters, ...change }, { replace: true }),
  ];
}

/** Returns a function from a GLN to its location's name, or the GLN itself. */
export function usePlaceNames() {
  const { data = [] } = useQuery('/locations');
  return gln => data.find(place => place.gln === gln)?.name ?? gln;
}

/** Product names by main or alternate GTIN. */
export function useProductNames() {
  const { data } = useQuery('/products');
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
