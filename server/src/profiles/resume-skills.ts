import { findCatalogSkill, SKILL_ENTRIES, toCatalogKey } from '../catalog/catalog.js';
import { separateOrdinaryPhrases, splitPhrases, splitWords } from '../catalog/tokenizer.js';
import { combinePatterns } from '../common/combine-patterns.js';

const CATALOG_PHRASES = new Set(SKILL_ENTRIES.flat().map((spelling) => splitWords(spelling).join(' ')));

/** The keys of spellings that are also ordinary words, names, initials or abbreviations. */
const AMBIGUOUS_KEYS = new Set(
  `amplitude apex c dart excel expo express foundry go gotomarket helm hive js networking node oracle polygon puppet r
  rails rest retrofit ruby rust sketch spark spring swift ts typography unity unreal`.split(/\s+/),
);

/** A noun that makes the word before it a technology, as in "Go services". */
const TECHNICAL_NOUN_PATTERN =
  /^(api|app|application|backend|code|developer|engineer|framework|microservice|middleware|mvc|script|service)s?$/;
const LIST_HEADING_PATTERN = /\b(skills|languages|frameworks|technologies|tools|databases|stack)$/i;

const LIST_SEPARATOR_PATTERN = combinePatterns(
  [
    // Punctuation, and bullets, which some PDFs encode as private-use characters.
    /[\n,;:|()•·\p{So}\p{Co}]/u,
    // A slash, unless it is part of a spelling such as CI/CD.
    /(?<!\b(?:a|ci|iso|pl|s|tcp|ui|ux))\//,
    // A full stop, unless it follows an initial.
    /(?<=\w\w)\.\s/,
    // A conjunction or preposition, except in "R & D".
    /\s(?:and|or|&|in|with)\s(?!d\b)/,
  ],
  'iu',
);
const TOKEN_PATTERN = /[^\s,;|()•·]+/g;
const ADDRESS_START_PATTERN = /@|https?:|^www\.|\w\.(ai|app|co|com|dev|edu|in|io|me|net|org|tech|xyz)\.?$/i;

/** Returns the catalog skills that `text` names, in order of first appearance. The time is linear in its length. */
export function findSkillsInText(text: string): string[] {
  const items = separateOrdinaryPhrases(removeAddresses(joinWrappedWords(text)))
    .split(LIST_SEPARATOR_PATTERN)
    .map((item) => item.trim())
    .filter((item) => item !== '');

  const skills = items.flatMap((item, index) =>
    findSkillsInItem(item, hasSkillListContext(item, items[index - 1], items[index + 1])),
  );
  return [...new Set(skills)];
}

/** An ambiguous spelling counts as a whole item of a skill list, after "using", or before a technical noun. */
function findSkillsInItem(item: string, isInSkillList: boolean): string[] {
  const keys = splitPhrases(item).map((words) => (isAccidentalSpelling(words) ? '' : toCatalogKey(words.join(''))));
  const isWholeListItem = isInSkillList && keys.length === 1;

  return keys.flatMap((key, index) => {
    const isUsedAsTechnology = keys[index - 1] === 'using' || TECHNICAL_NOUN_PATTERN.test(keys[index + 1] ?? '');
    return !AMBIGUOUS_KEYS.has(key) || isWholeListItem || isUsedAsTechnology ? (findCatalogSkill(key) ?? []) : [];
  });
}

/** True after a heading or beside another skill. Two single letters, as in "Rao, C., R.", are initials. */
function hasSkillListContext(item: string, previousItem = '', nextItem = ''): boolean {
  const isSkill = (adjacentItem: string): boolean =>
    findCatalogSkill(adjacentItem) !== undefined && [item, adjacentItem].some((text) => toCatalogKey(text).length > 1);
  return LIST_HEADING_PATTERN.test(previousItem) || isSkill(previousItem) || isSkill(nextItem);
}

/** Keys ignore dots and spaces, so the initials in "M. L. Sharma" would spell ML. */
function isAccidentalSpelling(words: string[]): boolean {
  return words[0]?.length === 1 && !CATALOG_PHRASES.has(words.join(' '));
}

/** Removes the line break from a hyphenated word, and from a two-word skill that a narrow column has split. */
function joinWrappedWords(text: string): string {
  return text
    .replace(/(?<=\p{Ll})-\n(?=\p{Ll})/gu, '')
    .replace(/\b(\w+)\n(?=(\w+))/g, (match, lastWord: string, nextWord: string) =>
      findCatalogSkill(lastWord + nextWord) && !findCatalogSkill(nextWord) ? `${lastWord} ` : match,
    );
}

/** Removes URLs and e-mail addresses, but not skills that resemble a host name, such as Socket.IO. */
function removeAddresses(text: string): string {
  return text.replace(TOKEN_PATTERN, (token) => {
    const [firstSegment = ''] = token.split('/');
    return ADDRESS_START_PATTERN.test(firstSegment) && !findCatalogSkill(firstSegment) ? '\n' : token;
  });
}
