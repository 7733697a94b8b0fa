import type { Word } from './words';

const pairs = (text: string): Map<string, string> =>
  new Map(text.split(' ').map((pair) => pair.split(':') as [string, string]));

const LATIN_SOUNDS = pairs(
  'sh:ش ch:ش kh:خ gh:غ th:ث ph:ف ck:ك ee:i oo:u ou:u 2:ق 3:ع 5:خ 7:ح 8:غ b:ب p:ب t:ت g:ج j:ج h:ه d:د r:ر z:ز s:س f:ف v:ف q:ق k:ك c:ك x:كس l:ل m:م n:ن w:و y:ي',
);

/**
 * A name as one run of letters, since writers disagree on where the spaces go. Latin consonants
 * become Arabic ones and Latin vowels stay, so the two scripts can be compared.
 */
export function spell(words: Word[]): string {
  return words
    .map(({ text, kind }) => {
      if (kind === 'number' || kind === 'ordinal') return `${text}#`;
      return text
        .replace(/c(?=[eiy])/g, 's')
        .replace(/[sckgtp]h|ck|ee|o[ou]|[a-z\d]/g, (sound) => LATIN_SOUNDS.get(sound) ?? sound)
        .replace(/(.)\1+/g, (run, letter: string) => (/[a-z]/.test(text) ? letter : run));
    })
    .join('');
}

export const SOUNDS = 'bgdrsfkmn';
const SOUND_OF = pairs(
  'ب:b ج:g غ:g د:d ض:d ر:r س:s ش:s ص:s ث:s ز:s ذ:s ظ:s ف:f ق:k ك:k خ:k م:m ن:n',
);

/** The consonants that survive any spelling. L, t and h come and go with "el", "-et" and "-ah". */
export function skeleton(spelling: string): string {
  let sounds = '';
  let last = '';
  for (const letter of spelling) {
    const sound = SOUND_OF.get(letter);
    if (sound ? sound === last : !'0123456789#'.includes(letter)) continue;
    last = sound ?? letter;
    sounds += last;
  }
  return sounds;
}

// Letters fit one byte: Arabic ones from 128 up.
const code = (letter: number): number => (letter < 128 ? letter : (letter & 127) | 128);
const NEVER = 9;

interface Costs {
  swap: Float32Array;
  skip: Float32Array;
}

function costs(swaps: [string, number][], skips: [string, number][]): Costs {
  const codes = (letters: string): number[] => [...letters].map((c) => code(c.charCodeAt(0)));
  const swap = new Float32Array(1 << 16).fill(1);
  const skip = new Float32Array(256).fill(1);
  for (const [groups, cost] of swaps)
    for (const group of groups.split(' ').map(codes))
      for (const a of group) for (const b of group) swap[(a << 8) | b] = cost;
  for (const [letters, cost] of skips) for (const a of codes(letters)) skip[a] = cost;
  for (const digit of codes('0123456789#')) {
    skip[digit] = NEVER;
    for (let b = 0; b < 256; b++) swap[(digit << 8) | b] = swap[(b << 8) | digit] = NEVER;
  }
  for (let a = 0; a < 256; a++) swap[(a << 8) | a] = 0;
  return { swap, skip };
}

const ARABIC = costs(
  [
    ['ذز ثس ثت ضظ ظز ذد', 0.3],
    ['ها اي', 0.6],
  ],
  [['ا', 0.6]],
);
const LATIN = costs(
  [
    ['aeiou aي iا iع oع uع', 0.2],
    ['ae ei ou eا eع eه aه eي تث ثس ذد ظد جق', 0.08],
    ['ته', 0.15],
    ['aا aع iي oو uو هح سص تط دض زذظ كق', 0.01],
  ],
  [
    ['aeiou', 0.05],
    ['ع', 0.08],
    ['ا', 0.2],
    ['وي', 0.35],
    ['ه', 0.45],
  ],
);
const LAM = 'ل'.charCodeAt(0);
const ARTICLE_COST = 0.06;
const MAX_LETTERS = 80;
const grid = new Float32Array((MAX_LETTERS + 1) ** 2);
const columnLetter = new Uint8Array(MAX_LETTERS + 1);
const columnEndsArticle = new Uint8Array(MAX_LETTERS + 1);

const endsArticle = (text: string, end: number): boolean =>
  end > 1 && text.charCodeAt(end - 1) === LAM && 'اaeu'.includes(text[end - 2]);

/** Fills `grid` with the cost of each pair of beginnings. Gives up, with false, past the limit. */
function fillGrid(a: string, b: string, { swap, skip }: Costs, limit: number): boolean {
  if (Math.max(a.length, b.length) > MAX_LETTERS) return false;
  const width = b.length + 1;
  for (let j = 1; j < width; j++) {
    columnLetter[j] = code(b.charCodeAt(j - 1));
    columnEndsArticle[j] = Number(endsArticle(b, j));
  }
  let lastLeast = 0;
  for (let i = 0; i <= a.length; i++) {
    const x = i > 0 ? code(a.charCodeAt(i - 1)) : 0;
    const article = endsArticle(a, i);
    let least = Infinity;
    for (let j = 0, at = i * width; j < width; j++, at++) {
      let cost = i > 0 ? grid[at - width] + skip[x] : j > 0 ? Infinity : 0;
      if (article) cost = Math.min(cost, grid[at - 2 * width] + ARTICLE_COST);
      if (j > 0) {
        const y = columnLetter[j];
        cost = Math.min(cost, grid[at - 1] + skip[y]);
        if (i > 0) cost = Math.min(cost, grid[at - width - 1] + swap[(x << 8) | y]);
        if (columnEndsArticle[j]) cost = Math.min(cost, grid[at - 2] + ARTICLE_COST);
      }
      grid[at] = cost;
      least = Math.min(least, cost);
    }
    // An article jumps a row, so one row over the limit is not yet the end.
    if (least > limit && lastLeast > limit) return false;
    lastLeast = least;
  }
  return true;
}

/** Two Arabic spellings that differ at both ends, articles aside, are two names. */
const shareAnEnd = (a: string, b: string): boolean =>
  a[a.length - 1] === b[b.length - 1] ||
  a[a.startsWith('ال') ? 2 : 0] === b[b.startsWith('ال') ? 2 : 0];

/** An edit distance in which a wrong letter costs 1 and a common variant far less. */
export function spellingCost(a: string, b: string, latin: boolean, limit: number): number {
  if (a === b) return 0;
  if (!latin && limit < 1 && !shareAnEnd(a, b)) return Infinity;
  if (!fillGrid(a, b, latin ? LATIN : ARABIC, limit)) return Infinity;
  const cost = grid[a.length * (b.length + 1) + b.length];
  return cost <= limit ? cost : Infinity;
}

/** The cost of a Latin spelling against whichever beginning of the name suits it best. */
export function prefixCost(typed: string, name: string, limit: number): number {
  const start = name.slice(0, typed.length + 6);
  if (!fillGrid(typed, start, LATIN, limit)) return Infinity;
  const width = start.length + 1;
  const cost = Math.min(...grid.subarray(typed.length * width, (typed.length + 1) * width));
  return cost <= limit ? cost : Infinity;
}
