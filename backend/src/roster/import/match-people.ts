import { groupBy } from '../../common/collections';
import { fold } from './fold';

export interface Identity {
  staffNo: string | null;
  name: string;
  phone: string | null;
  address: string;
}

export interface Matching<Row, Person> {
  matched: { row: Row; person: Person }[];
  added: Row[];
  unsure: { row: Row; candidates: Person[] }[];
  duplicates: { row: Row; sameAs: Row }[];
  missing: Person[];
}

/** The admin's word on an unsure row: who it is, or null for someone new. */
export interface Answer {
  row: number;
  staffId?: string | null;
}

interface Keyed<T> {
  of: T;
  staffNo: string;
  name: string;
  phone: string;
  address: string;
}
type KeyOf = (keys: Keyed<unknown>) => string;

const all = (...keys: string[]): string => (keys.every(Boolean) ? keys.join('|') : '');
const everything: KeyOf = ({ name, phone, address }) => `${name}|${phone}|${address}`;
const MAX_CANDIDATES = 5;

/** Agreement on one of these is the same person, in this order. */
const SURE: KeyOf[] = [
  ({ staffNo }) => staffNo,
  everything,
  ({ phone, name }) => all(phone, name),
  ({ name, address }) => all(name, address),
];
/** A phone may be recycled or shared by siblings, and names repeat, so these are asked about. */
const UNSURE: KeyOf[] = [({ phone }) => phone, ({ name }) => name];

/** Pairs a file's rows with the people on the roster. Nobody is paired twice. */
export function matchPeople<
  Row extends Identity & { row: number },
  Person extends Identity & { id: string },
>(rows: Row[], people: Person[], answers: Answer[] = []): Matching<Row, Person> {
  const { distinct, duplicates } = dropDuplicates(rows.map(keyed));
  const openRows = new Set(distinct);
  const openPeople = new Set(people.map(keyed));
  const matched: Matching<Row, Person>['matched'] = [];
  const pair = (row: Keyed<Row>, person: Keyed<Person>): void => {
    matched.push({ row: row.of, person: person.of });
    openRows.delete(row);
    openPeople.delete(person);
  };

  for (const keyOf of SURE) {
    const peopleByKey = indexBy(openPeople, keyOf);
    for (const [key, sameRows] of indexBy(openRows, keyOf)) {
      const [person, ...others] = peopleByKey.get(key) ?? [];
      const isOneToOne = person && others.length === 0 && sameRows.length === 1;
      if (isOneToOne && mayBeSame(sameRows[0], person)) pair(sameRows[0], person);
    }
  }

  const answerByRow = new Map(answers.map(({ row, staffId }) => [row, staffId]));
  const peopleById = new Map([...openPeople].map((person) => [person.of.id, person]));
  for (const row of openRows) {
    const person = peopleById.get(answerByRow.get(row.of.row) ?? '');
    if (person && openPeople.has(person)) pair(row, person);
  }

  const indexes = UNSURE.map((keyOf) => ({ keyOf, byKey: indexBy(openPeople, keyOf) }));
  const added: Row[] = [];
  const unsure: Matching<Row, Person>['unsure'] = [];
  for (const row of openRows) {
    const alike = indexes.flatMap(({ keyOf, byKey }) => byKey.get(keyOf(row))?.slice(0, 50) ?? []);
    const candidates = [...new Set(alike)].filter((person) => mayBeSame(row, person));
    const isNew = answerByRow.has(row.of.row) && !answerByRow.get(row.of.row);
    if (isNew || candidates.length === 0) added.push(row.of);
    else
      unsure.push({
        row: row.of,
        candidates: candidates.slice(0, MAX_CANDIDATES).map(({ of }) => of),
      });
  }
  const inQuestion = new Set(unsure.flatMap(({ candidates }) => candidates));
  const missing = [...openPeople].map(({ of }) => of).filter((person) => !inQuestion.has(person));
  return { matched, added, unsure, duplicates, missing };
}

function keyed<T extends Identity>(of: T): Keyed<T> {
  return {
    of,
    // Excel drops the zeros of 00123.
    staffNo: fold(of.staffNo ?? '').replace(/^0+(?=.)/, ''),
    name: fold(of.name) || of.name,
    phone: of.phone ?? '',
    address: fold(of.address),
  };
}

/** Two different staff numbers are two people, whatever else agrees. */
function mayBeSame(a: Keyed<unknown>, b: Keyed<unknown>): boolean {
  return !a.staffNo || !b.staffNo || a.staffNo === b.staffNo;
}

function dropDuplicates<Row>(rows: Keyed<Row>[]): {
  distinct: Keyed<Row>[];
  duplicates: { row: Row; sameAs: Row }[];
} {
  const firsts = new Map<string, Keyed<Row>>();
  const duplicates: { row: Row; sameAs: Row }[] = [];
  for (const row of rows) {
    const key = row.staffNo || everything(row);
    const first = firsts.get(key);
    if (first) duplicates.push({ row: row.of, sameAs: first.of });
    else firsts.set(key, row);
  }
  return { distinct: [...firsts.values()], duplicates };
}

function indexBy<T>(items: Iterable<Keyed<T>>, keyOf: KeyOf): Map<string, Keyed<T>[]> {
  const groups = groupBy(items, keyOf);
  groups.delete('');
  return groups;
}
