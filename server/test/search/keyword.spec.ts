import { describe, expect, it } from 'vitest';
import { createJob, updateJob } from '../support/factories.js';
import { runQueuedTasks } from '../support/tasks.js';
import { createJobs, getTitles, searchJobs, searchTitles } from './search-helpers.js';

/** Each row has a keyword, a job that it finds, and similar jobs that it does not find. */
const KEYWORD_CASES = [
  ['C', { skills: ['C'] }, [{ skills: ['C++'] }, { skills: ['C#'] }, { skills: ['Objective-C', 'CSS'] }]],
  ['C++', { skills: ['C++'] }, [{ skills: ['C'] }, { skills: ['C#'] }]],
  ['C#', { skills: ['C#'] }, [{ skills: ['C'] }, { skills: ['C++'] }]],
  ['c', { title: 'Embedded C Engineer' }, [{ title: 'C Sharp Engineer' }, { title: 'C plus plus Engineer' }]],
  ['cpp', { title: 'C/C++ Engineer' }, [{ title: 'C Engineer' }]],
  ['java', { title: 'Java/AWS Developer' }, [{ title: 'JavaScript Developer' }, { title: 'Java Script Developer' }]],
  ['.NET', { title: 'ASP.NET Developer' }, [{ title: 'Network Engineer', description: 'Net banking.' }]],
  ['dot net', { skills: ['.NET'] }, [{ skills: ['Networking'] }]],
  ['Node.js', { title: 'NodeJS Developer' }, [{ skills: ['JavaScript', 'Next.js'] }]],
  ['CI/CD', { description: 'Own our CI / CD pipelines.' }, [{ skills: ['Argo CD', 'GitLab CI'] }]],
  ['Go', { skills: ['Go'] }, [{ skills: ['Go-to-Market Strategy', 'Google Analytics'] }]],
  ['golang', { description: 'We write Go.' }, [{ description: 'You go the extra mile.' }]],
  ['R', { skills: ['R'] }, [{ title: 'R&D Engineer', skills: ['React', 'Ruby'] }]],
  ['IT security', { domain: 'itSecurity' }, [{ description: 'It offers job security, and it pays well.' }]],
  ['rest', { description: 'You build rest apis.' }, [{ description: 'You meet the rest of the team.' }]],
  ['excel', { description: 'Reports in excel.' }, [{ description: 'You excel at writing.' }]],
  ['angular 2+', { skills: ['Angular'] }, [{ skills: ['AngularJS'] }]],
  ['iam', { description: 'You write IAM policies.' }, [{ description: 'I am hiring for my team.' }]],
  ['airflow', { description: 'We run Apache Air Flow.' }, [{ description: 'Our sensors measure air flow.' }]],
  ['salesforce', { description: 'We extend Salesforce.' }, [{ description: 'You support our sales force.' }]],
  [
    'no sql',
    { description: 'We use SQL and no SQL databases.' },
    [{ description: 'You write no SQL.' }, { description: 'No SQL experience is needed.' }],
  ],
  ['UI/UX', { domain: 'uiUx' }, [{ title: 'UI Engineer' }]],
  ['AR/VR', { domain: 'arVr' }, [{ title: 'Architect' }]],
  ['full stack', { domain: 'fullStack' }, [{ description: 'A full day on our stack.' }]],
  ['k8s', { skills: ['Kubernetes'] }, [{ skills: ['Docker'] }]],
  ['kubernetes', { description: 'We run K8s.' }, [{ skills: ['Docker'] }]],
  ['kube', { skills: ['Kubernetes'] }, [{ description: 'We run minikube.' }]],
  ['kube engineer', { title: 'Kube Engineer' }, [{ title: 'Kubernetes Engineer' }]],
  ['react native', { skills: ['React Native'] }, [{ skills: ['React'], description: 'A cloud native team.' }]],
  ['react nat', { skills: ['React Native'] }, [{ skills: ['React'] }]],
  ['react developers', { title: 'React Developer' }, [{ title: 'React Lead' }, { description: 'For developers.' }]],
  ['bangalore', { cities: ['Bengaluru'] }, [{ cities: ['Mangaluru'] }]],
  ['gurgaon', { cities: ['Gurugram'] }, [{ cities: ['Delhi'] }]],
  ['Delhi NCR', { cities: ['Noida'] }, [{ cities: ['Jaipur'] }]],
  ['work from home', { remote: true }, [{ remote: false }]],
  ['openings for freshers', { minExpYears: 0 }, [{ minExpYears: 1 }]],
  ['ledger', { description: 'You maintain the ledger.' }, [{}]],
  ['cafe', { description: 'We have a CAFÉ.' }, [{}]],
  [
    'react developer jobs in pune',
    { title: 'React Developer', cities: ['Pune'] },
    [
      { title: 'React Developer', cities: ['Kochi'] },
      { title: 'Java Developer', cities: ['Pune'] },
    ],
  ],
  ['"java"', { skills: ['Java'] }, [{}]],
  ['!java', { skills: ['Java'] }, [{}]],
  ['java:*', { skills: ['Java'] }, [{ skills: ['JavaScript'] }]],
  ['java | aws', { skills: ['Java', 'AWS'] }, [{ skills: ['Java'] }]],
  ["\\java' & (aws\\", { skills: ['Java', 'AWS'] }, [{ skills: ['AWS'] }]],
  ['R&D', { title: 'R&D Engineer' }, [{ skills: ['R', 'Docker'] }]],
  ['🚀', { description: 'Join us 🚀' }, [{}]],
  ['डेवलपर', { title: 'जावा डेवलपर' }, [{ title: 'जावा लेखक' }]],
];

describe('the keyword of GET /jobs', () => {
  it.each(KEYWORD_CASES)('%j finds only the job with %j', async (keyword, expectedFields, otherFieldsList) => {
    const [expectedJob] = await createJobs(
      [expectedFields, ...otherFieldsList].map((fields) => ({ skills: ['Git'], ...fields })),
    );

    expect(await searchJobs({ keyword })).toMatchObject({ items: [{ id: expectedJob.id }], correctedKeyword: null });
  });

  it.each(['%', '_', '&', '!', ':*', '\\', "'", '"', "' or 1=1 --"])('finds nothing for %j', async (keyword) => {
    await createJob();

    expect(await searchTitles({ keyword })).toEqual([]);
  });

  it('finds every job when the keyword holds only stop words', async () => {
    const job = await createJob();

    expect(await searchTitles({ keyword: 'jobs in' })).toEqual([job.title]);
  });

  it('finds a job by its edited title only', async () => {
    const job = await createJob({ title: 'Architect' });

    await updateJob(job, { title: 'Consultant' });

    expect(await searchTitles({ keyword: 'consultant' })).toEqual(['Consultant']);
    expect(await searchTitles({ keyword: 'architect' })).toEqual([]);
  });

  it("finds a job by its company's current name only", async () => {
    const [job] = await createJobs([{}], { name: 'Kestrel' });

    await job.recruiter.client.put('/company').send({ name: 'Tessellate', size: '1-10' }).expect(200);

    expect(await searchTitles({ keyword: 'tessellate' })).toEqual([job.title]);
    expect(await searchTitles({ keyword: 'kestrel' })).toEqual([]);
  });

  it('finds all jobs of a larger company by its latest name once the queued tasks have run', async () => {
    const [{ recruiter }] = await createJobs(Array(17).fill({}), { name: 'Kestrel' });
    await recruiter.client.put('/company').send({ name: 'Deodar', size: '1-10' }).expect(200);
    await recruiter.client.put('/company').send({ name: 'Tessellate', size: '1-10' }).expect(200);

    await runQueuedTasks();

    expect(await searchJobs({ companyName: 'Tessellate' })).toMatchObject({ totalCount: 17 });
  });
});

describe('spelling correction', () => {
  const PYTHON_JOB = { title: 'Python Developer', skills: ['Kubernetes', 'Java'], cities: ['Bengaluru'] };

  it.each([
    ['pyhton', 'python'],
    ['kubernates', 'kubernetes'],
    ['jvaa', 'java'],
    ['pyhton devloper', 'python developer'],
    ['Pyhton jobs in Bengaluru', 'python jobs in Bengaluru'],
    ['kestrl', 'kestrel'],
    ['bangal', 'bangalore'],
  ])('answers %j with the results for %j', async (keyword, correctedKeyword) => {
    await createJobs([PYTHON_JOB], { name: 'Kestrel' });

    expect(await searchJobs({ keyword })).toMatchObject({ correctedKeyword, totalCount: 1, items: [PYTHON_JOB] });
  });

  it('does not correct a keyword that finds a job', async () => {
    await createJobs([PYTHON_JOB, { title: 'Pyhton Trainer' }]);

    const page = await searchJobs({ keyword: 'pyhton' });

    expect(page).toMatchObject({ correctedKeyword: null, items: [{ title: 'Pyhton Trainer' }] });
  });

  it.each([
    ['a filter', { keyword: 'texting', cities: 'Pune' }],
    ['another word', { keyword: 'texting pune' }],
    ['a filter, when it is a prefix', { keyword: 'textin', cities: 'Pune' }],
  ])('does not correct a word whose jobs are excluded by %s', async (_description, query) => {
    await createJobs([
      { description: 'We build a texting app.', cities: ['Kochi'] },
      { title: 'Testing Lead', cities: ['Pune'] },
    ]);

    expect(await searchJobs(query)).toMatchObject({ correctedKeyword: null, items: [] });
  });

  it('does not correct a catalog skill that no job asks for', async () => {
    await createJob({ skills: ['Next.js'] });

    expect(await searchJobs({ keyword: 'nestjs' })).toMatchObject({ correctedKeyword: null, items: [] });
  });

  it('skips a nearer word that only a closed job has', async () => {
    const [closedJob] = await createJobs([{ title: 'Analyse Lead' }, { title: 'Analyst' }]);
    await updateJob(closedJob, { status: 'closed' });

    expect(getTitles(await searchJobs({ keyword: 'anlyse' }))).toEqual(['Analyst']);
  });

  it.each([
    ['no word is near', { keyword: 'xylophone' }],
    ['the corrected search is empty too', { keyword: 'pyhton', cities: 'Kochi' }],
  ])('reports no correction when %s', async (_description, query) => {
    await createJob(PYTHON_JOB);

    expect(await searchJobs(query)).toMatchObject({ correctedKeyword: null, totalCount: 0, items: [] });
  });
});
