import { combinePatterns } from '../common/combine-patterns.js';
import { CITY_NAMES_BY_KEY, SKILL_NAMES_BY_KEY, toCatalogKey } from './catalog.js';

export const REMOTE_TERM = 'remote';
const STOP_WORDS = new Set(['job', 'jobs', 'opening', 'openings', 'in', 'at', 'for', 'with']);

// PostgreSQL's own parser is not used, because it cannot tell C, C++ and C# apart, and treats IT as a stop word.
const WORD_PATTERN = combinePatterns(
  [
    /\.net\b/,
    // An abbreviation such as R&D or AT&T.
    /\b[a-z]{1,2}&[a-z]\b/,
    // The length limit keeps every word below PostgreSQL's maximum lexeme size.
    /[\p{L}\p{N}][\p{L}\p{M}\p{N}]{0,99}(?:\+\+|#)?/u,
    /\p{Extended_Pictographic}/u,
  ],
  'gu',
);

/** A phrase never spans this punctuation. */
const CLAUSE_SEPARATOR_PATTERN = /[\n,;:|()•·]|[.!?]\s/;

/** English that would spell a skill, because keys ignore spacing. The letter case tells it from "Air Flow". */
const ORDINARY_PHRASE_PATTERN = combinePatterns(
  [
    /\b(?:[Ii] am|I AM|[Aa]ir flow|[Ff]ast lane|[Hh]ard hat|[Ss]ales force|[Ss]ervice now)\b/,
    /\bno (?:SQL|sql)\b(?! database)/,
    /\bNo SQL(?= (?:experience|knowledge|is|needed|required)\b)/,
  ],
  'g',
);

/** Maps the key of each known spelling to its search terms. Only a region has more than one. */
export const TERMS_BY_KEY: ReadonlyMap<string, readonly string[]> = new Map<string, readonly string[]>([
  ...['frontend', 'backend', 'fullstack', 'devops', 'it', 'qa'].map((term) => [term, [term]] as const),
  ...[REMOTE_TERM, 'workfromhome', 'wfh'].map((key) => [key, [REMOTE_TERM]] as const),
  ...[...SKILL_NAMES_BY_KEY].map(([key, name]) => [key, [toCatalogKey(name)]] as const),
  ...[...CITY_NAMES_BY_KEY].map(([key, names]) => [key, names.map(toCatalogKey)] as const),
]);

/** Every prefix of a key, so that the search for a phrase stops as soon as no key can match. */
const KEY_PREFIXES = new Set(
  [...TERMS_BY_KEY.keys()].flatMap((key) => Array.from(key, (_character, index) => key.slice(0, index + 1))),
);

/** Lower-cases `text`, removes Latin diacritics and invisible characters, and returns its words. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
    .toLowerCase();
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** Puts a clause boundary inside each ordinary phrase of `prose`, so that "I am" is not read as IAM. */
export function separateOrdinaryPhrases(prose: string): string {
  return prose.replace(ORDINARY_PHRASE_PATTERN, (phrase) => phrase.replace(' ', '\n'));
}

export function findKnownTerms(words: string[]): readonly string[] | undefined {
  // Keys ignore spacing, so a leading stop word would otherwise join the next word: "in dore" is not Indore.
  return STOP_WORDS.has(words[0] ?? '') ? undefined : TERMS_BY_KEY.get(joinWords(words));
}

/**
 * Splits `text` into the longest known phrases and single other words, without stop words:
 * "React Native jobs in Pune" gives `[['react', 'native'], ['pune']]`.
 */
export function splitPhrases(text: string): string[][] {
  return splitClauses(text).flatMap((words) => {
    const phrases: string[][] = [];
    let wordIndex = 0;
    while (wordIndex < words.length) {
      const phrase = findKnownPhrasesAt(words, wordIndex).at(-1) ?? words.slice(wordIndex, wordIndex + 1);
      phrases.push(phrase);
      wordIndex += phrase.length;
    }
    return phrases.filter((phrase) => !STOP_WORDS.has(phrase.join(' ')));
  });
}

/** Returns every known phrase of two or more words, including overlapping ones as in "REST API testing". */
export function findMultiwordPhrases(text: string): string[][] {
  return splitClauses(text).flatMap((words) => words.flatMap((_word, index) => findKnownPhrasesAt(words, index)));
}

function splitClauses(text: string): string[][] {
  return text.split(CLAUSE_SEPARATOR_PATTERN).map(splitWords);
}

/** Returns the known phrases of two or more words that start at `startIndex`, shortest first. */
function findKnownPhrasesAt(words: string[], startIndex: number): string[][] {
  const phrases: string[][] = [];
  for (let endIndex = startIndex + 2; endIndex <= words.length; endIndex++) {
    const phrase = words.slice(startIndex, endIndex);
    if (!KEY_PREFIXES.has(joinWords(phrase))) {
      break;
    }
    if (findKnownTerms(phrase)) {
      phrases.push(phrase);
    }
  }
  return phrases;
}

/** Returns the catalog key of words from `splitWords`, whose only separator is the dot of `.net`. */
function joinWords(words: string[]): string {
  return words.reduce((key, word) => key + (key && word === '.net' ? 'net' : word), '');
}
