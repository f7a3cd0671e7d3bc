import { describe, expect, it } from 'vitest';
import { SkillsService } from '../../src/catalog/skills.service.js';
import { createJob, createUser } from '../support/factories.js';
import { application } from '../support/test-server.js';

async function suggestSkills(query) {
  const { client } = await createUser();
  const response = await client.get('/skills').query(query).expect(200);
  return response.body;
}

describe('GET /skills', () => {
  it.each([
    ['reactjs', 'React'],
    ['k8s', 'Kubernetes'],
    ['c', 'C'],
    ['c++', 'C++'],
    ['c#', 'C#'],
  ])('puts the exact match of %s first', async (query, expectedName) => {
    const { items, exactMatch } = await suggestSkills({ query });

    expect([items[0], exactMatch]).toEqual([expectedName, expectedName]);
  });

  it.each([
    ['kube', 'Kubernetes'],
    ['learn', 'Machine Learning'],
    ['golan', 'Go'],
  ])('completes %s to %s', async (query, expectedName) => {
    expect(await suggestSkills({ query })).toMatchObject({
      items: expect.arrayContaining([expectedName]),
      exactMatch: null,
    });
  });

  it('returns at most limit skills', async () => {
    expect((await suggestSkills({ limit: 3 })).items).toHaveLength(3);
  });

  it('starts with the skills of the most open jobs when the query is empty', async () => {
    await createJob({ skills: ['Solidity', 'Zigbee'] });
    await createJob({ skills: ['Zigbee'] });
    await application.get(SkillsService).refreshOpenJobCounts();

    expect((await suggestSkills({ limit: 2 })).items).toEqual(['Zigbee', 'Solidity']);
  });

  it('never suggests a skill outside the catalog', async () => {
    await createJob({ skills: ['Tally Prime'] });
    await application.get(SkillsService).refreshOpenJobCounts();

    expect((await suggestSkills({ query: 'tally' })).items).toEqual([]);
    expect((await suggestSkills({})).items.join()).not.toMatch(/tally/i);
  });
});
