import { describe, expect, it } from 'vitest';
import { SKILL_ENTRIES, toCatalogKey } from './catalog.js';
import { CITIES } from './cities.data.js';
import { findKnownTerms, findMultiwordPhrases, splitPhrases, splitWords } from './tokenizer.js';

describe('splitWords', () => {
  it.each([
    ['C, C++ and C#', ['c', 'c++', 'and', 'c#']],
    ['ASP.NET/Node.js', ['asp', '.net', 'node', 'js']],
    ['R&D in IT', ['r&d', 'in', 'it']],
    ['Résumé Ｊａｖａ Ku\u00adbernetes', ['resume', 'java', 'kubernetes']],
    ['जावा डेवलपर🚀', ['जावा', 'डेवलपर', '🚀']],
    [`'"\\%_!:*`, []],
  ])('splits %j', (text, expectedWords) => {
    expect(splitWords(text)).toEqual(expectedWords);
  });

  it('cuts a word after 100 characters', () => {
    expect(splitWords('a'.repeat(250)).map(({ length }) => length)).toEqual([100, 100, 50]);
  });
});

describe('splitPhrases', () => {
  it('takes the longest known phrase and drops stop words', () => {
    expect(splitPhrases('React Native jobs in Pune')).toEqual([['react', 'native'], ['pune']]);
  });

  it.each(['React, native', 'React. Native', 'React\nnative'])('ends a phrase at the punctuation in %j', (text) => {
    expect(splitPhrases(text)).toEqual([['react'], ['native']]);
  });

  it('does not start a phrase with a stop word', () => {
    expect(splitPhrases('in dore')).toEqual([['dore']]);
  });

  it('keeps every catalog spelling in one phrase', () => {
    const spellings = [...SKILL_ENTRIES, ...CITIES].flat();

    expect(spellings.filter((spelling) => splitPhrases(spelling).length !== 1)).toEqual([]);
  });

  it('reads every catalog spelling as its canonical name', () => {
    const misreadSpellings = [...SKILL_ENTRIES, ...CITIES].flatMap((spellings) =>
      spellings.filter((spelling) => findKnownTerms(splitPhrases(spelling)[0])?.[0] !== toCatalogKey(spellings[0])),
    );

    expect(misreadSpellings).toEqual([]);
  });
});

describe('findMultiwordPhrases', () => {
  it('returns phrases that overlap', () => {
    expect(findMultiwordPhrases('REST API testing')).toEqual([
      ['rest', 'api'],
      ['api', 'testing'],
    ]);
  });
});
