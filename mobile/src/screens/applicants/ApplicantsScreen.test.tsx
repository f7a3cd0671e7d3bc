import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createApplicant, createApplicantPage, createJob } from '../../../test/fixtures';
import { enterText, pressControl } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies, getRequestParams, mockCompanyJobs } from '../../../test/requests';
import { advanceTime, api, getLastSnackbar, renderSignedInApp, services } from '../../../test/testApp';

const LIST_URL = '/jobs/job-1/applicants';

async function openApplicants(applicants) {
  mockCompanyJobs([createJob()]);
  api.onGet(LIST_URL).reply(200, createApplicantPage(applicants));
  await renderSignedInApp({ role: 'recruiter' });
  await pressControl('Platform Engineer');
  await screen.findByRole('radio', { name: /^All \d/ });
}

describe('the list', () => {
  it('marks nobody as viewed', async () => {
    await openApplicants([createApplicant(1)]);

    await pressControl('Select Candidate 1', 'checkbox');
    await advanceTime();

    expect(api.history.post).toEqual([]);
  });

  it('keeps the status counts while another status loads', async () => {
    await openApplicants([createApplicant(1), createApplicant(2, 'shortlisted')]);
    api.onGet(LIST_URL).reply(createDeferredReply().handleRequest);

    await pressControl('Shortlisted 1', 'radio');

    expect(getRequestParams(LIST_URL).at(-1).status).toBe('shortlisted');
    expect(screen.getByRole('radio', { name: 'All 2' })).toBeOnTheScreen();
  });

  it('applies one filter to the list and to the CSV export', async () => {
    await openApplicants([createApplicant(1)]);
    api.onGet(`${LIST_URL}.csv`).reply(200, new ArrayBuffer(3));

    await pressControl('Filter applicants');
    await pressControl('Add Kubernetes');
    await pressControl('Pune', 'checkbox');
    await pressControl('Can join now', 'radio');
    await pressControl('Show applicants');
    await pressControl('Export as CSV');
    await advanceTime();

    const expectedParams = { skills: ['Kubernetes'], cities: ['Pune'], maxNoticePeriodDays: 0 };
    expect(getRequestParams(LIST_URL).at(-1)).toMatchObject(expectedParams);
    expect(getRequestParams(`${LIST_URL}.csv`).at(-1)).toMatchObject(expectedParams);
    expect(services.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'applicants.csv' }));
  });
});

describe('selection', () => {
  it('changes exactly the selected applicants', async () => {
    await openApplicants([createApplicant(1), createApplicant(2), createApplicant(3)]);
    api.onPatch('/applications/status').reply(200, { changedCount: 2, unchangedCount: 0 });

    await pressControl('Select Candidate 1', 'checkbox');
    await pressControl('Candidate 3');
    await pressControl('Reject');
    await enterText('Message', 'The role is filled.');
    await pressControl('Yes, reject');
    await advanceTime();

    expect(getRequestBodies('patch', '/applications/status')).toEqual([
      { applicationIds: ['application-1', 'application-3'], status: 'rejected', message: 'The role is filled.' },
    ]);
  });

  it('reports how many applicants changed and how many could not', async () => {
    await openApplicants([createApplicant(1), createApplicant(2)]);
    api.onPatch('/applications/status').reply(200, { changedCount: 1, unchangedCount: 1 });
    await pressControl('Select Candidate 1', 'checkbox');
    await pressControl('Select all');

    await pressControl('Reject');
    await pressControl('Yes, reject');
    await advanceTime();

    expect(getLastSnackbar().text).toBe('1 applicant rejected. 1 could not be changed: already answered or withdrawn.');
  });

  it('shows the new status before the list has reloaded', async () => {
    await openApplicants([createApplicant(1)]);
    api.onPatch('/applications/status').reply(200, { changedCount: 1, unchangedCount: 0 });
    api.onGet(LIST_URL).reply(createDeferredReply().handleRequest);

    await pressControl('Select Candidate 1', 'checkbox');
    await pressControl('Shortlist');
    await pressControl('Yes, shortlist');

    expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
  });

  it('is kept after a failed change', async () => {
    await openApplicants([createApplicant(1)]);
    api.onPatch('/applications/status').reply(500);

    await pressControl('Select Candidate 1', 'checkbox');
    await pressControl('Shortlist');
    await pressControl('Yes, shortlist');
    await pressControl('Close');

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });

  it('leaves rejected and withdrawn applicants out of "Select all"', async () => {
    await openApplicants(
      ['applied', 'viewed', 'rejected', 'withdrawn'].map((status, index) => createApplicant(index, status)),
    );

    await pressControl('Select Candidate 0', 'checkbox');
    await pressControl('Select all');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('stops at the limit of a bulk change', async () => {
    await openApplicants(range(120).map((number) => createApplicant(number)));

    await pressControl('Select Candidate 0', 'checkbox');
    await pressControl('Select first 100');

    expect(screen.getByText('100 selected')).toBeOnTheScreen();
  });

  it('disables Shortlist when everyone selected is past that status', async () => {
    await openApplicants([createApplicant(1, 'interview')]);

    await pressControl('Select Candidate 1', 'checkbox');

    expect(screen.getByRole('button', { name: 'Shortlist' })).toBeDisabled();
  });
});

describe('the job', () => {
  it('can be shared while it has no applicants', async () => {
    await openApplicants([]);

    await pressControl('Share this job');
    await advanceTime();

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(createJob().shareUrl));
  });

  it('returns to the applicants with its new title after an edit', async () => {
    await openApplicants([createApplicant(1)]);
    const editedJob = createJob({ title: 'Staff Engineer' });
    api.onPatch('/jobs/job-1').reply(200, editedJob);

    await pressControl('Manage this job');
    await pressControl('Edit');
    await enterText('Job title', 'Staff Engineer');
    mockCompanyJobs([editedJob]);
    await pressControl('Save changes');

    expect(await screen.findByRole('heading', { name: 'Staff Engineer' })).toBeOnTheScreen();
    expect(screen.getByText('Candidate 1')).toBeOnTheScreen();
  });
});
