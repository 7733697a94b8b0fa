export interface OrderedMark {
  /** The sign-in that made it. */
  source: string;
  seq: number;
  at: Date;
}

/**
 * The mark that stands, whatever order they arrived in. On one phone its own sequence decides,
 * since its clock may have been changed. Between phones, time does.
 */
export function latestMark<Mark extends OrderedMark>(marks: Mark[]): Mark {
  const lastOfEach = marks.filter(
    (mark) => !marks.some((other) => other.source === mark.source && other.seq > mark.seq),
  );
  return lastOfEach.reduce((latest, mark) =>
    (+mark.at - +latest.at || mark.source.localeCompare(latest.source)) >= 0 ? mark : latest,
  );
}
