import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

/** A list that `fetchPage(cursor)` gives as `{[field], next}`. `items` holds every page so far. */
export function usePagedQuery({ field, fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    ...options
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page[field]) ?? [], [query.data, field]);
  return { ...query, items };
}
