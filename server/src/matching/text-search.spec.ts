import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitWords } from '../catalog/tokenizer.js';
import { buildTextQuery } from './text-search.js';

describe('buildTextQuery', () => {
  it.each([
    ['matches only an unknown last word as a prefix', 'senior engi', `'senior' & 'engi':*`],
    ['matches a known last word exactly', 'java', `('java')`],
    ['adds the canonical name to an alias', 'k8s', `('kubernetes' | 'k8s')`],
    ['adds the singular to a plural', 'testers', `('testers':* | 'tester')`],
    ['returns null for stop words', 'jobs in', null],
  ])('%s', (_description, keyword, expectedQuery) => {
    expect(buildTextQuery(keyword, '')).toBe(expectedQuery);
  });

  it('needs no escaping, because no word contains a quote or a backslash', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...`a&.+#'\\＇＼﹨ŉ`) });

    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(splitWords(text).join('')).not.toMatch(/['\\]/);
      }),
      { seed: 1 },
    );
  });
});
