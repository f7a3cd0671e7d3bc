import { compact } from 'es-toolkit';

export const FACT_SEPARATOR = ' · ';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';
/** A longer fact may be wider than its line on a small phone with large text. */
const MAX_UNBREAKABLE_FACT_LENGTH = 18;

/** "1 applicant", "1,200 applicants". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-IN')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Keeps a value such as "₹18–28 LPA" on one line. */
function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('–', `–${WORD_JOINER}`);
}

/** Joins the parts that are present with a middle dot. A line does not break inside a short part. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return compact(facts)
    .map((fact) => (fact.length > MAX_UNBREAKABLE_FACT_LENGTH ? fact : preventLineBreaks(fact)))
    .join(FACT_SEPARATOR);
}

/** "Java, AWS +3". */
export function formatList(items: string[], maxCount = items.length): string {
  const visibleItems = items.slice(0, maxCount).join(', ');
  return items.length > maxCount ? `${visibleItems}${NO_BREAK_SPACE}+${items.length - maxCount}` : visibleItems;
}

export function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}
