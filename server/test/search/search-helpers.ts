import { createJob, createRecruiter, createSeeker } from '../support/factories.js';

/** Posts each job as one recruiter, in order. */
export async function createJobs(fieldsList, companyFields = {}) {
  const recruiter = await createRecruiter(companyFields);
  const createdJobs = [];
  for (const fields of fieldsList) {
    createdJobs.push(await createJob({ recruiter, ...fields }));
  }
  return createdJobs;
}

export function getTitles(page) {
  return page.items.map(({ title }) => title);
}

export async function getPage(seeker, path, query = {}) {
  const response = await seeker.client.get(path).query(query).expect(200);
  return response.body;
}

export async function searchJobs(query) {
  return getPage(await createSeeker(), '/jobs', query);
}

/** Returns the titles that the search finds, in alphabetical order. */
export async function searchTitles(query) {
  return getTitles(await searchJobs(query)).toSorted();
}
