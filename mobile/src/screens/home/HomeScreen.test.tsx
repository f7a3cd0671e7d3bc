import { screen } from '@testing-library/react-native';
import { createCompany, createJob, createJobs, createPage } from '../../../test/fixtures';
import { pressControl, pullToRefresh, scrollToEnd } from '../../../test/interactions';
import { createDeferredReply, getRequestParams } from '../../../test/requests';
import { advanceTime, api, getLastSnackbar, renderSignedInApp, setOnline } from '../../../test/testApp';

async function openHome(jobs = [createJob()], pageFields = {}) {
  api.onGet('/feed').reply(200, createPage(jobs, pageFields));
  await renderSignedInApp();
  await advanceTime();
}

describe('the feed', () => {
  it('shows a skeleton until the first page arrives', async () => {
    const feedReply = createDeferredReply();
    api.onGet('/feed').reply(feedReply.handleRequest);
    await renderSignedInApp();
    await screen.findByText('Jobs for you');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await feedReply.sendResponse(200, createPage([createJob()]));

    expect(screen.queryByLabelText('Loading')).toBeNull();
    expect(screen.getByText('Platform Engineer')).toBeOnTheScreen();
  });

  it('shows the score, the premium badge and "Applied" on a card', async () => {
    await openHome([
      createJob({ matchScore: 100, company: createCompany({ premium: true }), applicationId: 'application-1' }),
    ]);

    expect(screen.getByLabelText('Match score 100')).toBeOnTheScreen();
    expect(screen.getByText('Premium')).toBeOnTheScreen();
    expect(screen.getByText('Applied')).toBeOnTheScreen();
  });

  it('links to the skills editor when empty', async () => {
    await openHome([]);
    expect(screen.getByText('Add skills to see recommendations')).toBeOnTheScreen();

    await pressControl('Edit my skills');

    expect(await screen.findByLabelText('Remove Java')).toBeOnTheScreen();
  });

  it('offers Retry when the first page fails', async () => {
    api.onGet('/feed').reply(500);
    await renderSignedInApp();
    await screen.findByText('Something went wrong on our side.');
    api.onGet('/feed').reply(200, createPage([createJob()]));

    await pressControl('Retry');

    expect(await screen.findByText('Platform Engineer')).toBeOnTheScreen();
  });
});

describe('the chips', () => {
  it.each([
    ['Work from home', { remote: true }],
    ['Pune', { cities: ['Pune'] }],
    ['Backend', { domains: ['backend'] }],
    ['Hide applied', { excludeApplied: true }],
  ])('filter the feed by %s', async (label, expectedParams) => {
    await openHome();

    await pressControl(label, 'checkbox');

    expect(getRequestParams('/feed').at(-1)).toMatchObject(expectedParams);
  });

  it('make a card name the selected location', async () => {
    await openHome([createJob({ cities: ['Chennai', 'Pune'] })]);

    await pressControl('Pune', 'checkbox');

    expect(await screen.findByText('Pune +1')).toBeOnTheScreen();
  });

  it('are cleared from the empty state', async () => {
    await openHome();
    api.onGet('/feed').reply(200, createPage());
    await pressControl('Work from home', 'checkbox');

    await pressControl('Clear filters');

    expect(await screen.findByText('Platform Engineer')).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  it('shows new jobs after a pull', async () => {
    await openHome();
    api.onGet('/feed').reply(200, createPage(createJobs(2)));

    await pullToRefresh();

    expect(screen.getByText('Job 2')).toBeOnTheScreen();
  });

  it('updates the age of a job that has not changed', async () => {
    await openHome([createJob({ postedAt: '2027-01-10T04:00:00.000Z' })]);
    jest.setSystemTime(new Date('2027-01-10T09:00:00.000Z'));

    await pullToRefresh();

    expect(screen.getByText(/^5h ago/)).toBeOnTheScreen();
  });

  it('keeps the jobs and offers Retry after a timeout', async () => {
    await openHome();
    api.onGet('/feed').timeout();

    await pullToRefresh();

    expect(screen.getByText('Platform Engineer')).toBeOnTheScreen();
    expect(getLastSnackbar()).toMatchObject({ text: "Couldn't refresh your jobs.", action: { label: 'Retry' } });
  });

  it("shows the server's message without Retry after a 4xx", async () => {
    await openHome();
    api.onGet('/feed').reply(429, { message: 'Too many requests. Wait a minute.' });

    await pullToRefresh();

    expect(getLastSnackbar()).toEqual({ text: 'Too many requests. Wait a minute.' });
  });
});

describe('paging', () => {
  const getCursors = () => getRequestParams('/feed').map(({ cursor }) => cursor);

  function mockPages(firstPageJobs, secondPageReply) {
    const firstPage = createPage(firstPageJobs, { nextCursor: 'page-2' });
    api.onGet('/feed').reply(({ params }) => (params.cursor ? secondPageReply : [200, firstPage]));
  }

  it('shows a job once when it is on two pages', async () => {
    mockPages(createJobs(2), [200, createPage(createJobs(2, 2))]);

    await renderSignedInApp();

    expect(await screen.findByText('Job 3')).toBeOnTheScreen();
    expect(screen.getAllByText('Job 2')).toHaveLength(1);
  });

  it('retries a failed page from the footer', async () => {
    mockPages(createJobs(1), [500]);
    await renderSignedInApp();
    await screen.findByText("Couldn't load more.");
    mockPages(createJobs(1), [200, createPage(createJobs(1, 2))]);

    await pressControl('Retry');

    expect(await screen.findByText('Job 2')).toBeOnTheScreen();
    expect(getLastSnackbar()).toBeUndefined();
  });

  it('lets a running refresh finish before it loads the next page', async () => {
    await openHome(createJobs(20), { nextCursor: 'old-cursor' });
    const feedReply = createDeferredReply();
    api.onGet('/feed').reply(feedReply.handleRequest);
    await pullToRefresh();

    await scrollToEnd('Job 1');
    await feedReply.sendResponse(200, createPage(createJobs(20), { nextCursor: 'new-cursor' }));

    expect(getCursors()).toEqual([null, null, 'new-cursor']);
  });

  it('refreshes and then continues when the connection returns at the end of the list', async () => {
    await openHome(createJobs(20), { nextCursor: 'page-2' });
    await setOnline(false);
    await scrollToEnd('Job 1');
    expect(screen.getByText('Connect to see more.')).toBeOnTheScreen();
    mockPages(createJobs(20), [200, createPage()]);

    await setOnline(true);
    await advanceTime();

    expect(getCursors()).toEqual([null, null, 'page-2']);
  });
});
