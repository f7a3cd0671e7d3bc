import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createMember,
  createSubscriber,
  listDigestJobIds,
  listNotifications,
  runDigest,
} from '../notifications/fixtures.js';
import { createJob, createRecruiter } from '../support/factories.js';

const SEED = 20_270_110;
/** No more than a digest lists. */
const JOB_COUNT = 25;
const FILTER_COUNT = 50;

const SKILLS = ['Java', 'JavaScript', 'C', 'C++', 'nodejs', 'React Native', 'Kubernetes', 'Ledger Forge'];
const CITIES = ['Pune', 'Bangalore', 'Gurugram', 'Noida'];
const DOMAINS = ['backend', 'mobile', 'devOps'];

const jobArbitrary = fc.record({
  companyName: fc.constantFrom('Kestrel Labs', 'Kesar Pay', 'Blue Heron'),
  title: fc.constantFrom('Java/AWS Developer', 'JavaScript Developer', 'Platform Lead'),
  domain: fc.constantFrom(...DOMAINS),
  skills: fc.subarray(SKILLS, { minLength: 1, maxLength: 3 }),
  cities: fc.subarray(CITIES, { minLength: 1, maxLength: 2 }),
  remote: fc.boolean(),
  minExpYears: fc.integer({ min: 0, max: 4 }),
  maxExpYears: fc.integer({ min: 4, max: 8 }),
  salaryMinLpa: fc.constantFrom(null, 6, 12.5),
  salaryMaxLpa: fc.constantFrom(null, 12.5, 30),
});

const filterArbitrary = fc
  .record({
    keyword: fc.constantFrom('java', 'c++', 'kube', 'node.js jobs', 'delhi ncr', 'developer in pune', 'jobs', '&'),
    companyName: fc.constantFrom('kes', 'HERON', 'kestrel la'),
    cities: fc.subarray(CITIES, { maxLength: 2 }),
    remote: fc.boolean(),
    domains: fc.subarray(DOMAINS, { maxLength: 2 }),
    skills: fc.subarray([...SKILLS, 'Unlisted Skill'], { maxLength: 3 }),
    minExpYears: fc.integer({ min: 0, max: 8 }),
    maxExpYears: fc.integer({ min: 0, max: 8 }),
    minSalaryLpa: fc.constantFrom(0, 12.5, 20),
  })
  .chain((filter) => fc.subarray(Object.entries(filter), { minLength: 1, maxLength: 4 }))
  .map((entries) => Object.fromEntries(entries))
  .filter(({ minExpYears = 0, maxExpYears = Infinity }) => minExpYears <= maxExpYears);

async function searchJobIds(seeker, filter) {
  const { body } = await seeker.client
    .get('/jobs')
    .query({ ...filter, limit: JOB_COUNT })
    .expect(200);
  // Only search corrects typos, which it does when the keyword as typed has no result.
  return body.correctedKeyword ? [] : body.items.map(({ id }) => id).toSorted();
}

it('alerts on exactly the jobs that the same search returns, instantly and in the digest', async () => {
  const cases = await Promise.all(
    fc.sample(filterArbitrary, { seed: SEED, numRuns: FILTER_COUNT }).map(async (filter) => ({
      filter,
      member: await createMember({ ...filter, channel: 'push' }),
      subscriber: await createSubscriber({ ...filter, channel: 'push' }),
    })),
  );
  for (const { companyName, ...fields } of fc.sample(jobArbitrary, { seed: SEED, numRuns: JOB_COUNT })) {
    await createJob({ ...fields, recruiter: await createRecruiter({ name: companyName }) });
  }

  await runDigest();

  const resultCounts = new Set();
  for (const { filter, member, subscriber } of cases) {
    const expectedIds = await searchJobIds(member, filter);
    const instantIds = (await listNotifications(member)).map(({ jobId }) => jobId).toSorted();
    const digestIds = (await listDigestJobIds(subscriber)).flat().toSorted();
    expect({ filter, instantIds, digestIds }).toEqual({ filter, instantIds: expectedIds, digestIds: expectedIds });
    resultCounts.add(expectedIds.length);
  }
  // Guards against generated filters that all match nothing or everything.
  expect(resultCounts.size).toBeGreaterThan(8);
});
