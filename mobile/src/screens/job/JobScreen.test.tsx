import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createApplication,
  createCompany,
  createJob,
  createJobs,
  createPage,
  createPickedFile,
  createProfile,
  createSearchPage,
  createUser,
} from '../../../test/fixtures';
import { enterText, pressControl, pressSnackbarAction, pullToRefresh } from '../../../test/interactions';
import { getRequestBodies, getRequestParams } from '../../../test/requests';
import {
  advanceTime,
  api,
  getLastSnackbar,
  renderApp,
  renderSignedInApp,
  services,
  setOnline,
} from '../../../test/testApp';

async function openJob(fields = {}) {
  const job = createJob(fields);
  api.onGet('/feed').reply(200, createPage([job]));
  api.onGet('/jobs/job-1').reply(200, job);
  await renderSignedInApp();
  await pressControl('Platform Engineer');
  await screen.findByText('About the role');
}

describe('the details', () => {
  it('explain the score part by part', async () => {
    await openJob();

    expect(screen.getByText('Kubernetes would take you to 100')).toBeOnTheScreen();
    expect(screen.getByText('35/70')).toBeOnTheScreen();
    expect(screen.getByText('3 yrs is in range')).toBeOnTheScreen();
    expect(screen.getByLabelText('Java, matched')).toBeOnTheScreen();
  });

  it('disappear with their actions when the job is gone', async () => {
    await openJob();
    api.onGet('/jobs/job-1').reply(404, { message: 'This job is no longer available.' });

    await pullToRefresh();

    expect(screen.getByText('This job is no longer available.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Apply|Share job|Report job/ })).toBeNull();
  });

  it('are replaced by a button that returns to the feed when the job is gone', async () => {
    await openJob();
    api.onGet('/jobs/job-1').reply(404, { message: 'This job is no longer available.' });
    await pullToRefresh();

    await pressControl('Go back');

    expect(await screen.findByRole('heading', { name: 'Jobs for you' })).toBeOnTheScreen();
  });

  it('remove the job from the feed when it is gone', async () => {
    await openJob();
    api.onGet('/jobs/job-1').reply(404, { message: 'This job is no longer available.' });
    api.onGet('/feed').reply(200, createPage([]));
    await pullToRefresh();

    await pressControl('Back');

    expect(await screen.findByText('Add skills to see recommendations')).toBeOnTheScreen();
  });

  it('link to the company and its open jobs', async () => {
    await openJob();
    api.onGet('/companies/company-1').reply(200, createCompany({ responseRate: 86 }));
    api.onGet('/jobs').reply(200, createSearchPage(createJobs(2)));

    await pressControl('Kestrel Cloud', 'link');

    expect(await screen.findByText('Job 2')).toBeOnTheScreen();
    expect(screen.getByText('86%')).toBeOnTheScreen();
    expect(getRequestParams('/jobs')).toMatchObject([{ companyId: 'company-1' }]);
  });
});

describe('applying', () => {
  it('shows "Applied" after one tap', async () => {
    await openJob();
    api.onPost('/jobs/job-1/apply').reply(201, createApplication());
    api.onGet('/jobs/job-1').reply(200, createApplication().job);

    await pressControl('Apply');

    expect(await screen.findByRole('button', { name: 'Applied' })).toBeOnTheScreen();
  });

  it('marks the card and raises its applicant count', async () => {
    await openJob({ applicantCount: 3 });
    api.onPost('/jobs/job-1/apply').reply(201, createApplication({ job: createJob({ applicantCount: 4 }) }));

    await pressControl('Apply');
    await pressControl('Back');

    expect(await screen.findByText('Applied')).toBeOnTheScreen();
    expect(screen.getByText(/4 applicants/)).toBeOnTheScreen();
  });

  it('answers a second tap with "Already applied"', async () => {
    await openJob({ applicationId: 'application-1' });

    await pressControl('Applied');

    expect(getLastSnackbar()).toEqual({ text: 'Already applied' });
  });

  it('is sent again by Retry after a timeout', async () => {
    await openJob();
    api.onPost('/jobs/job-1/apply').timeout();
    await pressControl('Apply');
    await advanceTime();
    api.onPost('/jobs/job-1/apply').reply(201, createApplication());

    await pressSnackbarAction();

    await waitFor(() => expect(getLastSnackbar()).toEqual({ text: 'Application sent to Kestrel Cloud.' }));
  });

  it("shows the server's message when the job has closed", async () => {
    await openJob();
    api.onPost('/jobs/job-1/apply').reply(409, { message: 'This job is no longer taking applications.' });

    await pressControl('Apply');

    await waitFor(() => expect(getLastSnackbar()).toEqual({ text: 'This job is no longer taking applications.' }));
  });

  it('asks for a résumé in place when the seeker has none', async () => {
    api.onGet('/profile').reply(200, createProfile({ resumeFileName: null }));
    await openJob();

    await pressControl('Apply');

    expect(await screen.findByText('Add your résumé to apply')).toBeOnTheScreen();
  });

  it('continues by itself once that résumé has uploaded', async () => {
    api.onGet('/profile').reply(200, createProfile({ resumeFileName: null }));
    api.onPut('/profile/resume').reply(200, createProfile());
    api.onPost('/jobs/job-1/apply').reply(201, createApplication());
    services.filePicker.pickPdf.mockResolvedValue(createPickedFile('Asha.pdf'));
    await openJob();
    await pressControl('Apply');

    await pressControl('Upload your résumé');

    await waitFor(() => expect(getLastSnackbar()).toEqual({ text: 'Application sent to Kestrel Cloud.' }));
  });

  it('is disabled for a closed job', async () => {
    await openJob({ status: 'closed' });

    expect(screen.getByRole('button', { name: 'Closed' })).toBeDisabled();
  });

  it('is disabled with "Connect to apply" while offline', async () => {
    await openJob();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Connect to apply' })).toBeDisabled();
  });
});

describe('reporting', () => {
  it('requires a reason', async () => {
    await openJob();
    await pressControl('Report job');

    await pressControl('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
    expect(api.history.post).toHaveLength(0);
  });

  it('is possible once for a job', async () => {
    await openJob();
    api.onPost('/jobs/job-1/reports').reply(204);
    await pressControl('Report job');
    await pressControl('Asks for money', 'radio');
    await pressControl('Send report');
    await advanceTime();

    await pressControl('Report job');

    expect(getRequestBodies('post', '/jobs/job-1/reports')).toEqual([{ reason: 'asksForMoney', details: '' }]);
    expect(getLastSnackbar()).toEqual({ text: 'You have already reported this job.' });
  });
});

describe('a job link', () => {
  const JOB_ID = '0b9f6c1e-52a4-4d3b-9c57-7e1d2a8f4b60';

  beforeEach(() => {
    api.onGet(`/jobs/${JOB_ID}`).reply(200, createJob({ id: JOB_ID }));
  });

  it('is shared with the title and the company', async () => {
    await openJob({ shareUrl: 'https://mauka.example/share/jobs/job-1' });

    await pressControl('Share job');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Platform Engineer at Kestrel Cloud\nhttps://mauka.example/share/jobs/job-1',
    );
  });

  it('opens its job after a cold start', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(`mauka://jobs/${JOB_ID}`);

    await renderSignedInApp();

    expect(await screen.findByText('Run the platform.')).toBeOnTheScreen();
  });

  it('opens its job after signing in', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(`mauka://jobs/${JOB_ID}`);
    api.onPost('/auth/code').reply(204);
    api.onPost('/auth/verify').reply(200, { token: 'session-token', user: createUser() });
    await renderApp();

    await enterText('E-mail address', 'asha@example.com');
    await pressControl('Send code');
    await enterText('Sign-in code', '123456');

    expect(await screen.findByText('Run the platform.')).toBeOnTheScreen();
  });
});
