import { screen } from '@testing-library/react-native';
import { createApplication, createApplicationPage, createJob, TIMESTAMP } from '../../../test/fixtures';
import { enterText, openTab, pressControl, pressSnackbarAction, pullToRefresh } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies, getRequestParams } from '../../../test/requests';
import { advanceTime, api, renderSignedInApp, services } from '../../../test/testApp';

const POLL_INTERVAL_MS = 30_000;
const APPLICATION_URL = '/applications/application-1';

const SHORTLISTED_FIELDS = {
  status: 'shortlisted',
  history: [
    { status: 'applied', at: TIMESTAMP, message: null },
    { status: 'shortlisted', at: '2027-01-09T18:45:00.000Z', message: 'We will call you on Monday.' },
  ],
};

const WITHDRAWN_FIELDS = { status: 'withdrawn', allowedStatuses: [] };

function mockApplication(fields) {
  const application = createApplication(fields);
  api.onGet('/applications').reply(200, createApplicationPage([application]));
  api.onGet(APPLICATION_URL).reply(200, application);
}

async function openList(fields = {}) {
  mockApplication(fields);
  await renderSignedInApp();
  await openTab('Applications');
  await advanceTime();
}

async function openTimeline(fields = {}) {
  await openList(fields);
  await pressControl('Platform Engineer');
  await advanceTime();
}

describe('the list', () => {
  it('says when an application has had no response and its job has closed', async () => {
    await openList({
      isStale: true,
      statusChangedAt: '2026-12-25T06:00:00.000Z',
      job: createJob({ status: 'closed' }),
    });

    expect(screen.getByText('No response in 16 days · Job closed')).toBeOnTheScreen();
  });

  it('is filtered by stage', async () => {
    await openList();
    api.onGet('/applications').reply(200, { ...createApplicationPage([createApplication()]), items: [] });

    await pressControl('Offers 0', 'radio');

    expect(await screen.findByText('No offers yet')).toBeOnTheScreen();
    expect(getRequestParams('/applications').at(-1)).toMatchObject({ stage: 'offers' });
  });

  it.each([
    ['a pull', pullToRefresh],
    ['the polling interval', () => advanceTime(POLL_INTERVAL_MS)],
  ])('shows a new status after %s', async (_trigger, triggerRefresh) => {
    await openList();
    mockApplication(SHORTLISTED_FIELDS);

    await triggerRefresh();

    expect(screen.getByText('Shortlisted')).toBeOnTheScreen();
  });

  it('is not polled from another tab', async () => {
    await openList();
    await openTab('Home');
    api.resetHistory();

    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(getRequestParams('/applications')).toEqual([]);
  });

  it('shows the status that the timeline has loaded, on returning from it', async () => {
    await openTimeline();
    mockApplication(SHORTLISTED_FIELDS);
    await pullToRefresh();

    await pressControl('Back');

    expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  it("gains a polled step with its IST time and the recruiter's message", async () => {
    await openTimeline();
    mockApplication(SHORTLISTED_FIELDS);

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('Today, 12:15 am')).toBeOnTheScreen();
    expect(screen.getByText('We will call you on Monday.')).toBeOnTheScreen();
  });

  it('lists the steps that may follow, but not a skipped one', async () => {
    await openTimeline(SHORTLISTED_FIELDS);

    expect(screen.getAllByText('Not yet')).toHaveLength(2);
    expect(screen.queryByText('Viewed')).toBeNull();
  });
});

describe('withdrawing', () => {
  it('sends nothing when the question is declined', async () => {
    await openTimeline();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl('Withdraw application');
    await advanceTime();

    expect(api.history.patch).toHaveLength(0);
  });

  it('shows in the timeline and the list before either has refreshed', async () => {
    await openTimeline({ isStale: true });
    api.onPatch(`${APPLICATION_URL}/status`).reply(200, WITHDRAWN_FIELDS);
    api.onGet('/applications').reply(createDeferredReply().handleRequest);
    api.onGet(APPLICATION_URL).reply(createDeferredReply().handleRequest);

    await pressControl('Withdraw application');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
    expect(screen.queryByText(/Withdraw application|No response/)).toBeNull();
    await pressControl('Back');
    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it('is sent again by Retry after an outage', async () => {
    await openTimeline();
    api.onPatch(`${APPLICATION_URL}/status`).reply(503);
    api.onGet(APPLICATION_URL).reply(503);
    await pressControl('Withdraw application');
    await advanceTime();

    await pressSnackbarAction();

    expect(getRequestBodies('patch', `${APPLICATION_URL}/status`)).toEqual([
      { status: 'withdrawn' },
      { status: 'withdrawn' },
    ]);
  });
});

describe('the note', () => {
  async function saveNote(text) {
    await pressControl('Add note');
    await enterText('Note', text);
    await pressControl('Save note');
    await advanceTime();
  }

  it('stays saved when an older refresh arrives after it', async () => {
    await openTimeline();
    const refreshReply = createDeferredReply();
    api.onGet(APPLICATION_URL).reply(refreshReply.handleRequest);
    api.onPut(`${APPLICATION_URL}/note`).reply(({ data }) => [200, createApplication(JSON.parse(data))]);
    await pullToRefresh();

    await saveNote('Ask about on-call.');
    await refreshReply.sendResponse(200, createApplication());

    expect(screen.getByText('Ask about on-call.')).toBeOnTheScreen();
  });

  it('includes later edits when a failed save is retried', async () => {
    await openTimeline();
    api.onPut(`${APPLICATION_URL}/note`).reply(503);
    await saveNote('Ask');

    await enterText('Note', 'Ask Ravi');
    await pressSnackbarAction();

    expect(getRequestBodies('put', `${APPLICATION_URL}/note`)).toEqual([{ note: 'Ask' }, { note: 'Ask Ravi' }]);
  });

  it('keeps the typed text when saving fails', async () => {
    await openTimeline();
    api.onPut(`${APPLICATION_URL}/note`).reply(500);

    await saveNote('Ask about on-call.');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ask about on-call.');
  });
});
