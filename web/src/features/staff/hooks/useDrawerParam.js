import { useSearchParams } from "wouter";
import * as z from "zod";

const recordIdSchema = z.guid().nullable().catch(null);

/**
 * Stores the id of a drawer's record in the search parameter `paramName`, so Back closes the drawer and
 * its URL can be shared. `row` is the element of `rows` with that id.
 */
export function useDrawerParam(paramName, rows) {
  const [params, setParams] = useSearchParams();
  const { [paramName]: paramValue, ...otherParams } = Object.fromEntries(params);
  const id = recordIdSchema.parse(paramValue);
  return {
    id,
    row: rows?.find((row) => row.id === id),
    open: (row) => setParams({ ...otherParams, [paramName]: row.id }),
    close: () => setParams(otherParams, { replace: true })
  };
}
