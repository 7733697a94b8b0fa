import { addServiceDays, cairoDate, isServiceDate, type ServiceDate } from '@fleet/contracts';
import { useSearchParams } from 'react-router';

/** A filter kept in the address, so that it survives a reload. Changing one goes back to page 1. */
export function useUrlState<Value extends string = string>(
  name: string,
  fallback: NoInfer<Value>,
  choices?: readonly Value[],
): [Value, (value: Value | null) => void] {
  const [params, setParams] = useSearchParams();
  const given = params.get(name) as Value | null;
  const set = (value: Value | null): void => {
    // The router's own copy lags a render behind, which would lose the first of two quick changes.
    const next = new URLSearchParams(location.search);
    next.delete('page');
    if (value && value !== fallback) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  };
  return [given && (choices?.includes(given) ?? true) ? given : fallback, set];
}

/** A page's Add dialog. `?add=1` opens it, so that another page can lead straight to it. */
export function useAddDialog(): [isOpen: boolean, { open: () => void; close: () => void }] {
  const [flag, setFlag] = useUrlState('add', '');
  return [Boolean(flag), { open: () => setFlag('1'), close: () => setFlag(null) }];
}

export interface Paging {
  /** Spread this into a paged route's query. */
  query: { offset: number; limit: number };
  page: number;
  setPage: (page: number) => void;
}

/** Give a `name` to the second table of a page. */
export function usePaging(limit = 25, name = 'page'): Paging {
  const [text, setText] = useUrlState(name, '1');
  const page = Math.max(1, Number.parseInt(text, 10) || 1);
  return {
    query: { offset: (page - 1) * limit, limit },
    page,
    setPage: (to) => setText(String(to)),
  };
}

/** Today at first, or that many days before it. */
export function useUrlDate(name = 'date', daysAgo = 0): [ServiceDate, (date: string) => void] {
  const initial = addServiceDays(cairoDate(new Date()), -daysAgo);
  const [date, setDate] = useUrlState(name, initial);
  return [isServiceDate(date) ? date : initial, setDate];
}

/** `YYYY-MM`, this month at first. */
export function useUrlMonth(): [string, (month: string) => void] {
  const current = cairoDate(new Date()).slice(0, 7);
  const [month, setMonth] = useUrlState('month', current);
  return [isServiceDate(`${month}-01`) ? month : current, setMonth];
}
