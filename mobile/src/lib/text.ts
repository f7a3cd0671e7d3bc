/** "1 applicant", "1,200 applicants". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-IN')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "Java, AWS +3". */
export function formatList(items: string[], maxCount = items.length): string {
  const visibleItems = items.slice(0, maxCount).join(', ');
  return items.length > maxCount ? `${visibleItems} +${items.length - maxCount}` : visibleItems;
}

export function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}
