import { describe, expect, it } from 'vitest';
import { canonicalizeSkills, findCatalogSkill, findCities, SKILL_ENTRIES, toCatalogKey } from './catalog.js';
import { CITIES, REGIONS } from './cities.data.js';
import { SKILLS_BY_DOMAIN } from './skills.data.js';

describe('catalog data', () => {
  it('has at least 400 skills over 16 domains', () => {
    expect(SKILL_ENTRIES.length).toBeGreaterThanOrEqual(400);
    expect(Object.values(SKILLS_BY_DOMAIN).filter((entries) => entries.length > 0)).toHaveLength(16);
  });

  it('has at least 60 cities', () => {
    expect(CITIES.length).toBeGreaterThanOrEqual(60);
  });

  it('gives every spelling of a skill, city or region its own key', () => {
    const regionSpellings = REGIONS.map(({ name, aliases }) => [name, ...aliases]);
    const keys = [...SKILL_ENTRIES, ...CITIES, ...regionSpellings].flat().map(toCatalogKey);

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });
});

describe('findCatalogSkill', () => {
  it.each([
    ['reactjs', 'React'],
    ['React.js', 'React'],
    [' react  js ', 'React'],
    ['NODEJS', 'Node.js'],
    ['Microsoft Azure', 'Azure'],
    ['Angular 2', 'Angular'],
    ['dotnet', '.NET'],
    ['net', undefined],
  ])('reads %j as %s', (spelling, expectedName) => {
    expect(findCatalogSkill(spelling)).toBe(expectedName);
  });
});

describe('canonicalizeSkills', () => {
  it('keeps related skills distinct', () => {
    const names = ['Java', 'JavaScript', 'C', 'C++', 'C#', 'React', 'React Native'];

    expect(canonicalizeSkills(names.map((name) => name.toLowerCase()))).toEqual(names);
  });

  it('keeps the first spelling of a skill outside the catalog', () => {
    expect(canonicalizeSkills(['Tally Prime', 'tallyprime'])).toEqual(['Tally Prime']);
  });
});

describe('findCities', () => {
  it.each([
    ['Bangalore', ['Bengaluru']],
    ['gurgaon', ['Gurugram']],
    ['Delhi / NCR', ['Delhi', 'Gurugram', 'Noida']],
    ['Navi Mumbai', ['Navi Mumbai']],
    ['Atlantis', []],
  ])('reads %j as %j', (spelling, expectedCities) => {
    expect(findCities(spelling)).toEqual(expectedCities);
  });
});
