import { act, fireEvent, screen } from '@testing-library/react-native';
import { createJob, createJobs, createSearchPage } from '../../../test/fixtures';
import { enterText, pressControl } from '../../../test/interactions';
import { createDeferredReply, getRequestParams } from '../../../test/requests';
import { advanceTime, api, renderSignedInApp, setOnline } from '../../../test/testApp';
import * as pagedListModule from '../../components/states/PagedList';

const SEARCH_LABEL = 'Skill, role or company';

const pagedListSpy = jest.spyOn(pagedListModule, 'PagedList');

async function openSearch() {
  await renderSignedInApp();
  await pressControl('Search jobs');
}

async function searchFor(keyword) {
  await enterText(SEARCH_LABEL, keyword);
  await waitForDebouncedRequest();
}

/** The request starts in the render that follows the debounce. */
async function waitForDebouncedRequest() {
  await advanceTime();
  await advanceTime();
}

async function submitKeyword(keyword) {
  await searchFor(keyword);
  await act(async () => fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing'));
}

beforeEach(() => {
  api.onGet('/jobs').reply(200, createSearchPage([createJob()]));
});

describe('typing', () => {
  it('sends one request for a burst of keystrokes', async () => {
    await openSearch();

    await enterText(SEARCH_LABEL, 'ja');
    await searchFor('java ');

    expect(getRequestParams('/jobs').map(({ keyword }) => keyword)).toEqual(['java']);
    expect(screen.getByText('1 job')).toBeOnTheScreen();
  });

  it('does not render the list until it pauses', async () => {
    await openSearch();
    await searchFor('java');
    pagedListSpy.mockClear();

    await enterText(SEARCH_LABEL, 'java d');
    await enterText(SEARCH_LABEL, 'java de');
    expect(pagedListSpy).not.toHaveBeenCalled();

    await advanceTime();
    expect(pagedListSpy).toHaveBeenCalled();
  });

  it('drops the late response to an earlier keyword', async () => {
    const lateReply = createDeferredReply();
    api.onGet('/jobs').reply(lateReply.handleRequest);
    await openSearch();
    await searchFor('java');
    api.onGet('/jobs').reply(200, createSearchPage([createJob({ title: 'Python Developer' })]));
    await searchFor('python');

    await lateReply.sendResponse(200, createSearchPage([createJob({ title: 'Java Developer' })]));

    expect(screen.getByText('Python Developer')).toBeOnTheScreen();
    expect(screen.queryByText('Java Developer')).toBeNull();
  });

  it('says when the results are for a corrected keyword', async () => {
    api.onGet('/jobs').reply(200, createSearchPage([createJob()], { correctedKeyword: 'python' }));
    await openSearch();

    await searchFor('pyhton');

    expect(screen.getByText('No jobs for "pyhton". Showing results for "python".')).toBeOnTheScreen();
  });

  it("does not show an earlier keyword's results while offline", async () => {
    await openSearch();
    await searchFor('java');
    await setOnline(false);

    await searchFor('python');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('1 job')).toBeNull();
  });
});

describe('the results', () => {
  it('can be sorted by best match', async () => {
    await openSearch();
    await pressControl('Browse all jobs');

    await pressControl('Newest');

    expect(getRequestParams('/jobs').map(({ sortBy }) => sortBy)).toEqual(['newest', 'match']);
  });

  it('start an alert with the corrected keyword', async () => {
    api.onGet('/jobs').reply(200, createSearchPage([createJob()], { correctedKeyword: 'python' }));
    await openSearch();
    await searchFor('pyhton');

    await pressControl('Save as alert');

    expect(await screen.findByDisplayValue('python')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  it('survive a restart, newest first and without duplicates', async () => {
    await openSearch();
    await submitKeyword('Rust');
    await submitKeyword('scala');
    await submitKeyword('rust');
    screen.unmount();

    await openSearch();

    const chipLabels = await screen.findAllByText(/^(rust|scala)$/i);
    expect(chipLabels.map(({ props }) => props.children)).toEqual(['rust', 'scala']);
  });

  it('include a keyword that led to a job', async () => {
    api.onGet('/jobs/job-1').reply(200, createJob());
    await openSearch();
    await searchFor('rust');
    await pressControl('Platform Engineer');
    await pressControl('Back');

    await pressControl('Clear search');
    await pressControl('rust');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('rust');
  });

  it('can be cleared', async () => {
    await openSearch();
    await submitKeyword('rust');
    await pressControl('Clear search');

    await pressControl('Clear recent searches');
    await advanceTime();

    expect(screen.queryByText('Recent searches')).toBeNull();
  });
});

describe('filters', () => {
  async function openFilters() {
    await openSearch();
    await searchFor('java');
    await pressControl('Filters');
    await screen.findByText('Show 1 job');
  }

  it('are counted live and applied together with the keyword', async () => {
    await openFilters();
    api.onGet('/jobs').reply(200, createSearchPage(createJobs(2)));
    await pressControl('Pune', 'checkbox');
    await enterText('Company', 'Kestrel');

    await pressControl('Show 2 jobs');

    expect(await screen.findByText('Job 2')).toBeOnTheScreen();
    expect(getRequestParams('/jobs').at(-1)).toMatchObject({
      keyword: 'java',
      cities: ['Pune'],
      companyName: 'Kestrel',
      sortBy: 'newest',
    });
  });

  it('show no count while the count for a change is loading', async () => {
    await openFilters();
    api.onGet('/jobs').reply(createDeferredReply().handleRequest);

    await pressControl('Pune', 'checkbox');
    await waitForDebouncedRequest();

    expect(screen.getByText('Show jobs')).toBeOnTheScreen();
  });

  it('are removed one at a time by their chips', async () => {
    await openFilters();
    await pressControl('Pune', 'checkbox');
    await pressControl('Work from home', 'checkbox');
    await pressControl('Show 1 job');

    await pressControl('Remove Pune');

    expect(screen.getByText('Filters · 1')).toBeOnTheScreen();
    expect(getRequestParams('/jobs').at(-1)).toMatchObject({ cities: [], remote: true });
  });

  it('are cleared from the empty state, which keeps the keyword', async () => {
    await openFilters();
    api.onGet('/jobs').reply(200, createSearchPage());
    await pressControl('Pune', 'checkbox');
    await pressControl('Show 0 jobs');
    await screen.findByText('No jobs match; clear filters');

    await pressControl('Clear filters');

    expect(await screen.findByText('Platform Engineer')).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('java');
  });
});
