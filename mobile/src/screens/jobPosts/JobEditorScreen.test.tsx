import { fireEvent, screen } from '@testing-library/react-native';
import { createJob } from '../../../test/fixtures';
import { enterText, pressControl, pressSnackbarAction } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies, mockCompanyJobs } from '../../../test/requests';
import { advanceTime, api, getLastSnackbar, renderSignedInApp, services } from '../../../test/testApp';

async function openEmptyEditor() {
  await renderSignedInApp({ role: 'recruiter' });
  await pressControl('Post a job');
}

async function startJob() {
  await openEmptyEditor();
  await enterText('Job title', 'Backend Engineer');
  await pressControl(/^Job role/);
  await pressControl('Backend', 'radio');
}

async function openExistingJob(actionLabel) {
  mockCompanyJobs([createJob()]);
  await renderSignedInApp({ role: 'recruiter' });
  await pressControl('Manage Platform Engineer');
  await pressControl(actionLabel);
}

async function submitFailingJob() {
  api.onPost('/jobs').reply(503);
  await openExistingJob('Duplicate');
  await pressControl('Publish');
  await advanceTime();
}

function mockFieldError(fieldName, message) {
  api.onPost('/jobs').reply(400, { message, fieldErrors: { [fieldName]: message } });
}

describe('a new job', () => {
  it('is published with every field, including a skill that is typed but not added', async () => {
    api.onPost('/jobs').reply(201, createJob());
    await startJob();

    await enterText('Required skills', 'Java');
    await pressControl('Pune', 'checkbox');
    await enterText('Minimum salary', '₹12,5');
    await enterText('Description', 'Build the API.');
    await pressControl('Publish');
    await screen.findByText('Your jobs');

    expect(getRequestBodies('post', '/jobs')).toEqual([
      {
        title: 'Backend Engineer',
        domain: 'backend',
        skills: ['Java'],
        cities: ['Pune'],
        remote: false,
        minExpYears: 0,
        maxExpYears: 2,
        salaryMinLpa: 12.5,
        salaryMaxLpa: null,
        description: 'Build the API.',
        status: 'open',
        idempotencyKey: expect.any(String),
      },
    ]);
  });

  it('opens Drafts after being saved as a draft', async () => {
    api.onPost('/jobs').reply(201, createJob({ status: 'draft', postedAt: null }));
    await startJob();

    await pressControl('Save draft');

    expect(await screen.findByRole('tab', { name: /^Drafts/, selected: true })).toBeOnTheScreen();
  });

  it('is sent once after a double tap', async () => {
    api.onPost('/jobs').reply(createDeferredReply().handleRequest);
    await openExistingJob('Duplicate');
    const publishButton = await screen.findByRole('button', { name: 'Publish' });

    fireEvent.press(publishButton);
    fireEvent.press(publishButton);
    await advanceTime();

    expect(getRequestBodies('post', '/jobs')).toHaveLength(1);
  });

  it('is previewed without being saved', async () => {
    await startJob();

    await pressControl('Preview');

    expect(await screen.findByRole('heading', { name: 'Backend Engineer' })).toBeOnTheScreen();
    expect(api.history.post).toEqual([]);
  });

  it('includes later edits when a failed save is retried', async () => {
    await submitFailingJob();

    await enterText('Job title', 'Staff Engineer');
    await pressSnackbarAction();

    expect(getRequestBodies('post', '/jobs')).toMatchObject([
      { title: 'Platform Engineer', status: 'open' },
      { title: 'Staff Engineer', status: 'open' },
    ]);
  });

  it('repeats its idempotency key when it is retried', async () => {
    await submitFailingJob();

    await pressSnackbarAction();

    const [firstAttempt, secondAttempt] = getRequestBodies('post', '/jobs');
    expect(secondAttempt.idempotencyKey).toBe(firstAttempt.idempotencyKey);
  });

  it('offers no Retry once it has been submitted again', async () => {
    await submitFailingJob();
    api.onPost('/jobs').reply(createDeferredReply().handleRequest);

    await pressControl('Publish');

    expect(getLastSnackbar()).toBeUndefined();
  });

  it('stays open when discarding is declined', async () => {
    await startJob();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl('Back');
    await advanceTime();

    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Backend Engineer');
  });
});

describe('errors', () => {
  it('name every missing field at the first attempt to publish', async () => {
    await openEmptyEditor();

    await pressControl('Publish');

    expect(await screen.findByText('Enter the job title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a job role.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one skill.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one city, or work from home.')).toBeOnTheScreen();
    expect(screen.getByText('Describe the role.')).toBeOnTheScreen();
  });

  it.each(['title', 'domain', 'skills', 'cities', 'salaryMinLpa', 'salaryMaxLpa', 'description'])(
    'from the server appear beside %s',
    async (fieldName) => {
      mockFieldError(fieldName, 'Check this field.');
      await openExistingJob('Duplicate');

      await pressControl('Publish');

      expect(await screen.findByText('Check this field.')).toBeOnTheScreen();
    },
  );

  it('from the server appear in the snackbar when no field has their name', async () => {
    mockFieldError('maxExpYears', 'Check the experience.');
    await openExistingJob('Duplicate');

    await pressControl('Publish');
    await advanceTime();

    expect(getLastSnackbar()).toEqual({ text: 'Check the experience.' });
  });

  it('of the salary range clear when the minimum is corrected', async () => {
    mockFieldError('salaryMaxLpa', 'Less than the minimum.');
    await openExistingJob('Duplicate');
    await pressControl('Publish');
    await screen.findByText('Less than the minimum.');

    await enterText('Minimum salary', '5');

    expect(screen.queryByText('Less than the minimum.')).not.toBeOnTheScreen();
  });
});

describe('an existing job', () => {
  it('is left unchanged by publishing its duplicate', async () => {
    api.onPost('/jobs').reply(201, createJob({ id: 'job-2' }));
    await openExistingJob('Duplicate');

    await pressControl('Publish');

    expect(getRequestBodies('post', '/jobs')).toMatchObject([{ title: 'Platform Engineer', salaryMaxLpa: 28 }]);
    expect(api.history.patch).toEqual([]);
  });

  it('shows its changes before the list has reloaded', async () => {
    await openExistingJob('Edit');
    api.onPatch('/jobs/job-1').reply(200, createJob({ title: 'Staff Engineer' }));
    api.onGet('/company/jobs').reply(createDeferredReply().handleRequest);

    await enterText('Job title', 'Staff Engineer');
    await pressControl('Save changes');

    expect(await screen.findByRole('button', { name: 'Manage Staff Engineer' })).toBeOnTheScreen();
  });
});
