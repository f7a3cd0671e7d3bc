import { DOMAIN_LABELS } from '../catalog/domains.js';
import {
  findKnownTerms,
  findMultiwordPhrases,
  REMOTE_TERM,
  separateOrdinaryPhrases,
  splitPhrases,
  splitWords,
} from '../catalog/tokenizer.js';
import type { JobRow } from '../database/tables/index.js';

/** Marks the words of the company's name, so that the company filter uses the keyword's index. No word contains it. */
const COMPANY_WORD_PREFIX = '@';
/** A `tsquery` for a lexeme that no job has. */
const UNMATCHABLE_QUERY = `'-'`;
const FRESHER_TEXT = 'fresher';
const PLURAL_PATTERN = /^[a-z]{4,}s$/;

/** Uses in a description that are ordinary English, and not Go, IT, REST API or Excel. */
const ORDINARY_WORD_PATTERN = /\b(?:go(?! lang)|[Ii]t|rest(?= of\b)|excel(?= at\b| in\b))\b/g;

/** For a term, the word in its spellings that names another skill: "Java Script" is not Java. */
const MISLEADING_WORDS_BY_TERM = new Map([
  ['javascript', 'java'],
  ['c++', 'c'],
  ['c#', 'c'],
  ['objectivec', 'c'],
  ['gotomarketstrategy', 'go'],
]);

type SearchableJob = Pick<JobRow, 'title' | 'skills' | 'domain' | 'cities' | 'remote' | 'minExpYears' | 'description'>;

/** The searchable fields other than the description, one on each line. */
export function getSummaryText(job: SearchableJob, companyName: string): string {
  const locations = job.remote ? [...job.cities, REMOTE_TERM] : job.cities;
  const experienceText = job.minExpYears === 0 ? FRESHER_TEXT : '';
  return [job.title, ...job.skills, companyName, DOMAIN_LABELS[job.domain], ...locations, experienceText].join('\n');
}

/** Returns the job's `tsvector` literal. */
export function buildSearchVector(job: SearchableJob, companyName: string): string {
  const description = separateOrdinaryPhrases(job.description).replace(ORDINARY_WORD_PATTERN, '\n');
  const terms = extractTerms(`${getSummaryText(job, companyName)}\n${description}`);
  return [...new Set([...terms, ...getCompanyTerms(companyName)])].map(quoteLexeme).join(' ');
}

/** Returns a `tsquery` literal that requires every term of both fields, or null when neither constrains the search. */
export function buildTextQuery(keyword: string, companyName: string): string | null {
  if ([keyword, companyName].some((text) => text !== '' && splitWords(text).length === 0)) {
    return UNMATCHABLE_QUERY;
  }

  const phrases = splitPhrases(keyword);
  const keywordConditions = phrases.map((words, index) => buildPhraseQuery(words, index === phrases.length - 1));
  const companyConditions = getCompanyTerms(companyName).map((term) => `${quoteLexeme(term)}:*`);
  return [...keywordConditions, ...companyConditions].join(' & ') || null;
}

/** Returns the `tsquery` literal for one phrase of a keyword. */
export function buildPhraseQuery(words: string[], isLastPhrase: boolean): string {
  const literalTerm = words.join('');
  const knownTerms = findKnownTerms(words);
  if (knownTerms) {
    // The literal term also finds an alias inside a longer phrase, as with `ai` in "Generative AI".
    return `(${[...new Set([...knownTerms, literalTerm])].map(quoteLexeme).join(' | ')})`;
  }

  const literalQuery = isLastPhrase ? `${quoteLexeme(literalTerm)}:*` : quoteLexeme(literalTerm);
  return PLURAL_PATTERN.test(literalTerm)
    ? `(${literalQuery} | ${quoteLexeme(literalTerm.slice(0, -1))})`
    : literalQuery;
}

/** A known phrase is found by its terms and also by each of its words: `c` finds "Embedded C". */
function extractTerms(text: string): string[] {
  return [...splitPhrases(text), ...findMultiwordPhrases(text)].flatMap((words) => {
    const knownTerms = findKnownTerms(words) ?? [];
    const misleadingWords = knownTerms.map((term) => MISLEADING_WORDS_BY_TERM.get(term));
    return [...knownTerms, ...words.filter((word) => !misleadingWords.includes(word))];
  });
}

function getCompanyTerms(companyName: string): string[] {
  return splitWords(companyName).map((word) => COMPANY_WORD_PREFIX + word);
}

/** The tokenizer never yields a quote or a backslash, so a term needs no escaping. */
function quoteLexeme(term: string): string {
  return `'${term}'`;
}
