import { screen } from '@testing-library/react-native';
import { createCompany, createJob, createPage, TIMESTAMP } from '../../../test/fixtures';
import { enterText, openTab, pressControl, pullToRefresh } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies } from '../../../test/requests';
import { advanceTime, api, renderSignedInApp, services } from '../../../test/testApp';

const COMPANY_URL = '/admin/companies/company-1';
const JOB_URL = '/admin/jobs/job-1';
const REPORT = {
  id: 'report-1',
  jobId: 'job-1',
  jobTitle: 'Platform Engineer',
  reason: 'other',
  details: 'They asked for a deposit.',
  createdAt: TIMESTAMP,
  resolvedAt: null,
};

function createCompanyReview(fields = {}) {
  return createCompany({
    ownerEmail: 'owner@example.com',
    createdAt: TIMESTAMP,
    openJobCount: 1,
    openReportCount: 0,
    reports: [],
    actions: [],
    ...fields,
  });
}

function createJobReview(fields = {}) {
  return createJob({ reports: [], actions: [], ...fields });
}

function mockCompany(fields) {
  api.onGet('/admin/companies').reply(200, createPage([createCompanyReview(fields)]));
  api.onGet(COMPANY_URL).reply(200, createCompanyReview(fields));
}

function mockJob(fields) {
  api.onGet('/admin/jobs').reply(200, createPage([createJobReview(fields)]));
  api.onGet(JOB_URL).reply(200, createJobReview(fields));
}

async function openCompanyReview() {
  await renderSignedInApp({ role: 'admin' });
  await pressControl('Kestrel Cloud');
  await advanceTime();
}

async function openPostReview() {
  await renderSignedInApp({ role: 'admin' });
  await openTab('Posts');
  await pressControl('Platform Engineer');
  await advanceTime();
}

beforeEach(() => {
  mockCompany();
  mockJob({ openReportCount: 1, reports: [REPORT] });
  api.onPatch(COMPANY_URL).reply(({ data }) => [200, createCompanyReview(JSON.parse(data))]);
});

describe('companies', () => {
  it('are searched on the server', async () => {
    await renderSignedInApp({ role: 'admin' });
    await screen.findByText('Kestrel Cloud');
    api.onGet('/admin/companies').reply(200, createPage());

    await enterText('Name, website or owner', 'falcon');

    expect(await screen.findByText('No companies found')).toBeOnTheScreen();
    expect(api.history.get.at(-1).params.query).toBe('falcon');
  });

  it('get one premium request after a double tap', async () => {
    api.onPatch(COMPANY_URL).reply(createDeferredReply().handleRequest);
    await openCompanyReview();

    await pressControl('Premium employer', 'switch');
    await screen.findByRole('switch', { checked: true });
    await pressControl('Premium employer', 'switch');

    expect(getRequestBodies('patch', COMPANY_URL)).toEqual([{ premium: true }]);
  });

  it('show premium as off again when granting it fails', async () => {
    api.onPatch(COMPANY_URL).reply(500);
    await openCompanyReview();

    await pressControl('Premium employer', 'switch');
    await advanceTime();

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it.each([
    ['Premium employer', 'switch'],
    ['Suspend company', 'button'],
  ])('are unchanged when the confirmation of "%s" is declined', async (name, role) => {
    mockCompany({ premium: true });
    await openCompanyReview();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl(name, role);
    await advanceTime();

    expect(api.history.patch).toEqual([]);
  });

  it('can be suspended and restored', async () => {
    await openCompanyReview();

    await pressControl('Suspend company');
    await advanceTime();
    await pressControl('Restore company');

    expect(getRequestBodies('patch', COMPANY_URL)).toEqual([{ suspended: true }, { suspended: false }]);
  });

  it('show new reports after a pull to refresh', async () => {
    await openCompanyReview();
    mockCompany({ reports: [REPORT] });

    await pullToRefresh();

    expect(await screen.findByText(REPORT.details)).toBeOnTheScreen();
  });
});

describe('a post', () => {
  it('is tagged in the list when its company is suspended', async () => {
    mockJob({ company: createCompany({ suspended: true }) });
    await renderSignedInApp({ role: 'admin' });

    await openTab('Posts');

    expect(await screen.findByText('Company suspended')).toBeOnTheScreen();
  });

  it('says in its review that its company is suspended', async () => {
    mockJob({ company: createCompany({ suspended: true }) });

    await openPostReview();

    expect(screen.getByText('The company is suspended, so this post is hidden.')).toBeOnTheScreen();
  });

  it('is not removed without a reason', async () => {
    await openPostReview();

    await pressControl('Remove');
    await pressControl('Remove post');

    expect(screen.getByText('Give the recruiter a reason.')).toBeOnTheScreen();
    expect(api.history.patch).toEqual([]);
  });

  it('shows who removed it and when', async () => {
    const reason = 'Asks for a fee.';
    const action = { id: 1, kind: 'removeJob', adminEmail: 'admin@example.com', reason, createdAt: TIMESTAMP };
    api.onPatch(JOB_URL, { removed: true, reason }).reply(200, createJobReview({ removed: true, actions: [action] }));
    await openPostReview();

    await pressControl('Remove');
    await enterText('Reason', reason);
    await pressControl('Remove post');

    expect(await screen.findByText('4 Jan, 9:12 am · admin@example.com')).toBeOnTheScreen();
  });

  it('is restored after a confirmation', async () => {
    mockJob({ removed: true });
    api.onPatch(JOB_URL, { removed: false }).reply(200, createJobReview());
    await openPostReview();

    await pressControl('Restore post');

    expect(await screen.findByRole('button', { name: 'Remove' })).toBeOnTheScreen();
    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('loses its report count in the list once the reports are dismissed', async () => {
    await openPostReview();
    api.onPost(`${JOB_URL}/dismiss-reports`).reply(200, createJobReview());
    mockJob();

    await pressControl('Dismiss reports');
    await advanceTime();
    await pressControl('Back');

    expect(await screen.findByText('Platform Engineer')).toBeOnTheScreen();
    expect(screen.queryByText('1 report')).not.toBeOnTheScreen();
  });

  it('cannot have its reports dismissed before they have loaded', async () => {
    api.onGet(JOB_URL).reply(createDeferredReply().handleRequest);

    await openPostReview();

    expect(screen.getByRole('button', { name: 'Dismiss reports' })).toBeDisabled();
  });
});
