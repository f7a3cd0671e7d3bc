import { Injectable } from '@nestjs/common';
import measureEdits from 'damerau-levenshtein';
import { and, sql } from 'drizzle-orm';
import { findKnownTerms, splitPhrases, splitWords, TERMS_BY_KEY } from '../catalog/tokenizer.js';
import { Database } from '../database/database.js';
import { bindValue } from '../database/query-helpers.js';
import { searchTerms } from '../database/tables/index.js';
import { IS_JOB_LISTED, matchesTextQuery } from '../matching/job-filter.js';
import { buildPhraseQuery } from '../matching/text-search.js';
import { JobRankingService } from './job-ranking.service.js';

const MIN_CORRECTED_WORD_LENGTH = 4;
/** Two edits would turn a shorter word into an unrelated one. */
const MIN_WORD_LENGTH_FOR_TWO_EDITS = 6;
const SIMILAR_TERM_COUNT = 20;
const MAX_CANDIDATE_COUNT = 5;
const TYPED_WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

const CATALOG_KEYS = [...TERMS_BY_KEY.keys()];

@Injectable()
export class SpellingService {
  constructor(
    private readonly database: Database,
    private readonly jobRankingService: JobRankingService,
  ) {}

  /**
   * Replaces the misspelled words of `keyword` and keeps the rest as typed. Null when nothing changes. A word is
   * misspelled only if it is outside the catalog and finds no job by itself, whatever the search's other filters are.
   */
  async correctKeyword(keyword: string): Promise<string | null> {
    const phrases = splitPhrases(keyword);
    const corrections = new Map<string, string>();
    for (const words of phrases) {
      if (findKnownTerms(words) || (await this.hasMatchingJob(buildPhraseQuery(words, words === phrases.at(-1))))) {
        continue;
      }

      const misspelledWord = words.join('');
      const correction = await this.findCorrection(misspelledWord);
      if (!correction) {
        return null;
      }
      corrections.set(misspelledWord, correction);
    }

    const correctedKeyword = keyword.replace(
      TYPED_WORD_PATTERN,
      (typedWord) => corrections.get(splitWords(typedWord).join('')) ?? typedWord,
    );
    return correctedKeyword === keyword ? null : correctedKeyword;
  }

  private async findCorrection(word: string): Promise<string | undefined> {
    if (word.length < MIN_CORRECTED_WORD_LENGTH) {
      return undefined;
    }

    // Jobs are indexed under canonical names, so an unfinished alias such as `bangal` is completed here.
    const completions = CATALOG_KEYS.filter((key) => key.startsWith(word));
    const candidates = new Set([...(await this.findNearestTerms(word)), ...completions]);
    for (const candidate of [...candidates].slice(0, MAX_CANDIDATE_COUNT)) {
      if (await this.hasMatchingJob(buildPhraseQuery([candidate], false))) {
        return candidate;
      }
    }
    return undefined;
  }

  /** Returns the words of jobs and the catalog spellings that are a few edits from `word`, the nearest first. */
  private async findNearestTerms(word: string): Promise<string[]> {
    const similarTerms = await this.database
      .select()
      .from(searchTerms)
      .orderBy(sql`${searchTerms.term} <-> ${word}`)
      .limit(SIMILAR_TERM_COUNT);

    const maxEditDistance = word.length < MIN_WORD_LENGTH_FOR_TWO_EDITS ? 1 : 2;
    return [...similarTerms.map(({ term }) => term), ...CATALOG_KEYS]
      .filter((term) => Math.abs(term.length - word.length) <= maxEditDistance)
      .map((term) => ({ term, editDistance: measureEdits(word, term).steps }))
      .filter(({ editDistance }) => editDistance <= maxEditDistance)
      .toSorted((left, right) => left.editDistance - right.editDistance)
      .map(({ term }) => term);
  }

  private async hasMatchingJob(textQuery: string): Promise<boolean> {
    const condition = and(IS_JOB_LISTED, matchesTextQuery(bindValue(textQuery, 'tsquery')));
    return (await this.jobRankingService.findUnorderedIds(condition, 1)).length > 0;
  }
}
