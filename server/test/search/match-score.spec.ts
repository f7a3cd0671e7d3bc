import { describe, expect, it } from 'vitest';
import { createJob, createSeeker, createSkillNames } from '../support/factories.js';
import { getPage } from './search-helpers.js';

async function getScoredJob(profile, jobFields) {
  const seeker = await createSeeker(profile);
  const job = await createJob(jobFields);
  return getPage(seeker, `/jobs/${job.id}`);
}

describe('skill points', () => {
  it.each([
    [0, 3, 0],
    [1, 3, 23],
    [2, 3, 47],
    [1, 4, 18],
    [3, 4, 53],
    [1, 28, 3],
    [29, 29, 70],
  ])('gives %i of %i required skills %i points', async (matchedCount, requiredCount, expectedPoints) => {
    const job = await getScoredJob(
      { skills: ['Figma', ...createSkillNames(matchedCount)] },
      { skills: createSkillNames(requiredCount) },
    );

    expect(job.scoreParts.skills).toEqual({ points: expectedPoints, maxPoints: 70 });
  });

  it.each([
    ['nodejs', 'Node.js', 70],
    ['JAVA', 'java', 70],
    ['k8s', 'Kubernetes', 70],
    ['ledger tool', 'LedgerTool', 70],
    ['Java', 'JavaScript', 0],
    ['C', 'C++', 0],
    ['C++', 'C#', 0],
    ['React', 'React Native', 0],
  ])('gives a seeker with %s, for a job that asks for %s, %i points', async (seekerSkill, jobSkill, expectedPoints) => {
    const job = await getScoredJob({ skills: [seekerSkill] }, { skills: [jobSkill] });

    expect(job.scoreParts.skills.points).toBe(expectedPoints);
  });

  it('counts two spellings of a required skill once', async () => {
    const job = await getScoredJob({ skills: ['React'] }, { skills: ['reactjs', 'React.js', 'AWS'] });

    expect(job).toMatchObject({ matchedSkills: ['React'], missingSkills: ['AWS'] });
    expect(job.scoreParts.skills.points).toBe(35);
  });
});

describe('experience points', () => {
  it.each([
    [11, 0],
    [12, 10],
    [23, 10],
    [24, 20],
    [60, 20],
    [61, 10],
    [72, 10],
    [73, 0],
  ])('gives %i months %i points for a range of 2 to 5 years', async (experienceMonths, expectedPoints) => {
    const job = await getScoredJob({ experienceMonths }, { minExpYears: 2, maxExpYears: 5 });

    expect(job.scoreParts.experience).toEqual({ points: expectedPoints, maxPoints: 20 });
  });

  it('counts a fresher as 0 months', async () => {
    const job = await getScoredJob({ isFresher: true, experienceMonths: 36 }, { minExpYears: 0, maxExpYears: 0 });

    expect(job.scoreParts.experience.points).toBe(20);
  });
});

describe('location points', () => {
  it.each([
    ['one shared city', { preferredCities: ['Pune', 'Kochi'] }, { cities: ['Chennai', 'Pune'] }, 10],
    ['an alias of the city', { preferredCities: ['Bangalore'] }, { cities: ['Bengaluru'] }, 10],
    ['remote on both sides', { remoteOk: true }, { cities: [], remote: true }, 10],
    ['a city and remote', { preferredCities: ['Pune'], remoteOk: true }, { cities: ['Pune'], remote: true }, 10],
    ['only the job remote', { remoteOk: false }, { remote: true }, 0],
    ['only the seeker remote', { remoteOk: true }, { remote: false }, 0],
    ['only the current city', { currentCity: 'Pune', preferredCities: ['Kochi'] }, { cities: ['Pune'] }, 0],
  ])('scores %s', async (_description, profile, jobFields, expectedPoints) => {
    const job = await getScoredJob(profile, jobFields);

    expect(job.scoreParts.location).toEqual({ points: expectedPoints, maxPoints: 10 });
  });
});

describe('match score', () => {
  it('is the same in the feed, the search, the job and the application', async () => {
    const seeker = await createSeeker({ skills: ['Java', 'AWS', 'SQL'], experienceMonths: 12, remoteOk: true });
    const job = await createJob({ skills: ['Java', 'AWS', 'SQL', 'Go'], minExpYears: 2, remote: true });

    const results = [
      (await getPage(seeker, '/feed')).items[0],
      (await getPage(seeker, '/jobs')).items[0],
      await getPage(seeker, `/jobs/${job.id}`),
      (await seeker.client.post(`/jobs/${job.id}/apply`)).body,
    ];

    expect(results.map(({ matchScore }) => matchScore)).toEqual([73, 73, 73, 73]);
  });

  it('follows a profile change on the job, but not on the application', async () => {
    const seeker = await createSeeker({ skills: ['Java'], experienceMonths: 36, preferredCities: ['Pune'] });
    const job = await createJob({ skills: ['Java', 'AWS'], minExpYears: 2, maxExpYears: 5, cities: ['Pune'] });
    await seeker.client.post(`/jobs/${job.id}/apply`).expect(201);

    await seeker.client.put('/profile').send({ skills: ['Java', 'AWS'] });

    expect((await getPage(seeker, '/feed')).items).toMatchObject([{ matchScore: 100 }]);
    expect((await getPage(seeker, '/applications')).items).toMatchObject([{ matchScore: 65 }]);
  });
});
