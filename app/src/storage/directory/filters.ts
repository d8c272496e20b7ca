import type { Filters } from '../../types/directory';

/** This condition on the turbines table takes the parameters of `filterParams`. */
export const PASSES_FILTERS = `(
  ($status IS NULL OR status = $status) AND
  ($manufacturers IS NULL OR manufacturer IN (SELECT value FROM json_each($manufacturers)))
)`;

export function filterParams({ status, manufacturers }: Filters): Record<string, string | null> {
  return {
    $status: status === 'both' ? null : status,
    $manufacturers: manufacturers.length === 0 ? null : JSON.stringify(manufacturers),
  };
}
