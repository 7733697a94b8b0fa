/** Words that are only the start of a name: عبد الرحمن, Abu Bakr, Abd El Rahman. */
const leadsOn = /^(عبد|[أا]بو|[أا]م|ذو|abd|abd-?[eau]l|abdoul|abou?|abu|umm?|om|el|al|ال)$/i;

/** Words that finish the name before them: منة الله, نور الدين, Nour El Din. */
const finishes =
  /^(الله|اللّه|الدين|ال[إا]سلام|الهدى|الزهراء|العابدين|allah|(el|al)?-?(din|deen|dine|hoda|islam)|eddine?)$/i;

const article = /^(el|al)$/i;

/** What other people see: the first name, with compounds kept whole. */
export function firstName(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  let count = 1;
  while (count < words.length && leadsOn.test(words[count - 1])) count++;
  if (finishes.test(words[count] ?? '')) count += 1;
  else if (article.test(words[count] ?? '') && finishes.test(words[count + 1] ?? '')) count += 2;
  return words.slice(0, count).join(' ');
}

/** The name that a person chose, else their first name. */
export function shownName(person: { name: string; displayName?: string | null }): string {
  return person.displayName || firstName(person.name);
}
