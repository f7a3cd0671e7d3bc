import { screen, waitFor } from '@testing-library/react-native';
import { createApplication, createJob, createPage, createProfile } from '../../../test/fixtures';
import { api, getLastSnackbar, pressControl, renderSignedInApp, setOnline } from '../../../test/testApp';

async function openJob(fields = {}) {
  const job = createJob(fields);
  api.onGet('/feed').reply(200, createPage([job]));
  api.onGet('/jobs/job-1').reply(200, job);
  await renderSignedInApp();
  await pressControl('Platform Engineer');
  await screen.findByText('About the role');
}

describe('applying', () => {
  it('shows "Applied" after one tap', async () => {
    await openJob();
    api.onPost('/jobs/job-1/apply').reply(201, createApplication());
    api.onGet('/jobs/job-1').reply(200, createApplication().job);

    await pressControl('Apply');

    expect(await screen.findByRole('button', { name: 'Applied' })).toBeOnTheScreen();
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

  it('is disabled with "Connect to apply" while offline', async () => {
    await openJob();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Connect to apply' })).toBeDisabled();
  });
});
