import { Injectable } from '@nestjs/common';
import measureEdits from 'damerau-levenshtein';
import { sql } from 'drizzle-orm';
import { findKnownTerms, splitPhrases, TERMS_BY_KEY } from '../catalog/tokenizer.js';
import { Database } from '../database/database.js';
import { searchTerms } from '../database/tables/index.js';

const MIN_CORRECTED_WORD_LENGTH = 4;
/** Two edits would turn a shorter word into an unrelated one. */
const MIN_WORD_LENGTH_FOR_TWO_EDITS = 6;
const CANDIDATE_TERM_COUNT = 20;

const CATALOG_KEYS = [...TERMS_BY_KEY.keys()];

@Injectable()
export class SpellingService {
  constructor(private readonly database: Database) {}

  /** Replaces each unknown word with the nearest catalog spelling or word of a job. Null when nothing changes. */
  async correctKeyword(keyword: string): Promise<string | null> {
    const phrases = splitPhrases(keyword);
    const correctedPhrases: string[] = [];
    for (const words of phrases) {
      const phrase = words.join(' ');
      correctedPhrases.push(findKnownTerms(words) ? phrase : await this.correctWord(phrase));
    }

    const correctedKeyword = correctedPhrases.join(' ');
    return correctedKeyword === phrases.flat().join(' ') ? null : correctedKeyword;
  }

  private async correctWord(word: string): Promise<string> {
    if (word.length < MIN_CORRECTED_WORD_LENGTH) {
      return word;
    }

    const similarTerms = await this.database
      .select()
      .from(searchTerms)
      .orderBy(sql`${searchTerms.term} <-> ${word}`)
      .limit(CANDIDATE_TERM_COUNT);

    const maxEditDistance = word.length < MIN_WORD_LENGTH_FOR_TWO_EDITS ? 1 : 2;
    const [nearest] = [...similarTerms.map(({ term }) => term), ...CATALOG_KEYS]
      .filter((term) => Math.abs(term.length - word.length) <= maxEditDistance)
      .map((term) => ({ term, editDistance: measureEdits(word, term).steps }))
      .filter(({ editDistance }) => editDistance <= maxEditDistance)
      .toSorted((left, right) => left.editDistance - right.editDistance);
    return nearest?.term ?? word;
  }
}
