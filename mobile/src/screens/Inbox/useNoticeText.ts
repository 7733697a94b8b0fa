import { useFormat } from '@fleet/client';
import { type NoticeView, describeNotice, isServiceDate } from '@fleet/contracts';

/** A notice in the reader's language, with its dates written as people say them. */
export function useNoticeText(): (notice: NoticeView) => { title: string; body: string } {
  const format = useFormat();
  return ({ kind, values }) => {
    const spoken = Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' && isServiceDate(value) ? format.date(value) : value,
    ]);
    return describeNotice({ kind, values: Object.fromEntries(spoken) }, format.language);
  };
}
