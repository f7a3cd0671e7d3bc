import { screen } from '@testing-library/react-native';
import { createCompany, createJob } from '../../../test/fixtures';
import { pressControl, pullToRefresh } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies, mockCompanyJobs } from '../../../test/requests';
import { advanceTime, api, getLastSnackbar, renderSignedInApp, services } from '../../../test/testApp';

async function openJobActions(fields = {}) {
  const job = createJob(fields);
  mockCompanyJobs([job]);
  await renderSignedInApp({ role: 'recruiter' });
  await pressControl(new RegExp(`^${job.status}`, 'i'), 'tab');
  await pressControl('Manage Platform Engineer');
}

it('keeps the counts while another segment loads', async () => {
  mockCompanyJobs([createJob()]);
  await renderSignedInApp({ role: 'recruiter' });
  await screen.findByText('Platform Engineer');
  api.onGet('/company/jobs').reply(createDeferredReply().handleRequest);

  await pressControl('Drafts · 0', 'tab');

  expect(screen.getByRole('tab', { name: 'Open · 1' })).toBeOnTheScreen();
});

it('tells a suspended company why its jobs are hidden', async () => {
  api.onGet('/company').reply(200, createCompany({ suspended: true }));

  await renderSignedInApp({ role: 'recruiter' });

  expect(await screen.findByText(/^Your company is suspended/)).toBeOnTheScreen();
});

it('shows a new suspension after a refresh', async () => {
  mockCompanyJobs([createJob()]);
  await renderSignedInApp({ role: 'recruiter' });
  await screen.findByText('Platform Engineer');
  api.onGet('/company').reply(200, createCompany({ suspended: true }));

  await pullToRefresh();

  expect(await screen.findByText(/^Your company is suspended/)).toBeOnTheScreen();
});

it('moves a job to Closed', async () => {
  await openJobActions();
  api.onPatch('/jobs/job-1', { status: 'closed' }).reply(200, createJob({ status: 'closed' }));
  mockCompanyJobs([createJob({ status: 'closed' })]);

  await pressControl('Close job');

  expect(await screen.findByRole('tab', { name: 'Closed · 1' })).toBeOnTheScreen();
});

it('leaves a job open when the confirmation is declined', async () => {
  await openJobActions();
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressControl('Close job');
  await advanceTime();

  expect(api.history.patch).toEqual([]);
});

it('shows the field error that prevents reopening', async () => {
  await openJobActions({ status: 'closed' });
  const message = 'Describe the role.';
  api.onPatch('/jobs/job-1').reply(400, { message, fieldErrors: { description: message } });

  await pressControl('Reopen job');
  await advanceTime();

  expect(getRequestBodies('patch', '/jobs/job-1')).toEqual([{ status: 'open' }]);
  expect(getLastSnackbar()).toEqual({ text: message });
});

it('deletes a draft', async () => {
  await openJobActions({ status: 'draft', postedAt: null });
  api.onDelete('/jobs/job-1').reply(204);
  mockCompanyJobs([]);

  await pressControl('Delete draft');

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

it('offers neither Edit nor Reopen for a removed job', async () => {
  await openJobActions({ status: 'closed', removed: true });
  await screen.findByRole('button', { name: 'Preview' });

  expect(screen.queryByRole('button', { name: /^(Edit|Reopen job)$/ })).not.toBeOnTheScreen();
});

it('gives the reason for a removal', async () => {
  await openJobActions({ status: 'closed', removed: true, removalReason: 'Asks for a fee.' });

  await pressControl('Close');

  expect(await screen.findByText('Removed by Mauka: Asks for a fee.')).toBeOnTheScreen();
});
