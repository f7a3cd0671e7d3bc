import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Linking } from 'react-native';
import { createApplicant, createApplicantPage, createJob } from '../../../test/fixtures';
import { enterText, pressControl } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies, mockCompanyJobs } from '../../../test/requests';
import { advanceTime, api, getLastSnackbar, renderSignedInApp, services, setOnline } from '../../../test/testApp';

const LIST_URL = '/jobs/job-1/applicants';
const VIEW_URL = '/applications/application-1/view';
const STATUS_URL = '/applications/application-1/status';

function mockView(applicant) {
  api.onPost(`/applications/${applicant.id}/view`).reply(200, applicant);
}

async function openList() {
  await renderSignedInApp({ role: 'recruiter' });
  await pressControl('Platform Engineer');
  await screen.findByText('Candidate 1');
}

async function openFirstApplicant() {
  await openList();
  await pressControl('Candidate 1');
  await advanceTime();
}

function getViewUrls() {
  return api.history.post.map(({ url }) => url);
}

beforeEach(() => {
  const numbers = range(1, 4);
  mockCompanyJobs([createJob()]);
  api.onGet(LIST_URL).reply(200, createApplicantPage(numbers.map((number) => createApplicant(number))));
  numbers.forEach((number) => mockView(createApplicant(number, 'viewed')));
});

describe('opening', () => {
  it('marks only that applicant as viewed, once', async () => {
    await openFirstApplicant();

    expect(getViewUrls()).toEqual([VIEW_URL]);
  });

  it('shows the profile from the list while the request runs', async () => {
    api.onPost(VIEW_URL).reply(createDeferredReply().handleRequest);

    await openFirstApplicant();

    expect(screen.getByText('Expects ₹24 LPA')).toBeOnTheScreen();
  });

  it('on reconnecting, marks only the applicant who is on the screen', async () => {
    await openList();
    api.onPost(VIEW_URL).networkError();
    api.onPost('/applications/application-2/view').networkError();
    await setOnline(false);
    await pressControl('Candidate 1');
    await pressControl('Next applicant');
    await advanceTime();
    api.resetHistory();
    mockView(createApplicant(2, 'viewed'));

    await setOnline(true);
    await advanceTime();

    expect(getViewUrls()).toEqual(['/applications/application-2/view']);
  });

  it('hides the profile of an applicant who has withdrawn since the list loaded', async () => {
    mockView(createApplicant(1, 'withdrawn'));

    await openFirstApplicant();

    expect(screen.getByText('Applicant withdrew')).toBeOnTheScreen();
    expect(screen.queryByText('Candidate 1')).not.toBeOnTheScreen();
  });
});

describe('the profile', () => {
  it.each([
    ['E-mail', 'mailto:candidate1@example.com'],
    ['Call', 'tel:+919800000000'],
  ])('has a button "%s" that opens %s', async (label, expectedUrl) => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    mockView(createApplicant(1, 'viewed', { phoneNumber: '+91 98000 00000' }));
    await openFirstApplicant();

    await pressControl(label);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('downloads the résumé from a newly signed link', async () => {
    await openFirstApplicant();
    mockView(createApplicant(1, 'viewed', { resumeUrl: '/resumes/new-token' }));
    api.onGet('/resumes/new-token').reply(200, new ArrayBuffer(3));

    await pressControl('Résumé');
    await advanceTime();

    expect(services.sharing.openFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Asha.pdf' }));
  });
});

describe('next and previous', () => {
  it('keep their order when the list reloads without a viewed applicant', async () => {
    await openFirstApplicant();
    await pressControl('Next applicant');
    api.onGet(LIST_URL).reply(200, createApplicantPage([createApplicant(3)]));

    await setOnline(false);
    await setOnline(true);
    await advanceTime();
    await pressControl('Previous applicant');

    expect(screen.getByRole('heading', { name: '1 of 3' })).toBeOnTheScreen();
    expect(screen.getByText('Candidate 1')).toBeOnTheScreen();
  });

  it('reach the next page after its failed request is retried', async () => {
    const firstPage = createApplicantPage([createApplicant(1)], { nextCursor: 'page-2' });
    api.onGet(LIST_URL).reply(({ params }) => (params.cursor ? [500] : [200, firstPage]));
    await openFirstApplicant();
    await screen.findByText("Couldn't load the next applicants.");
    api.onGet(LIST_URL).reply(200, createApplicantPage([createApplicant(2)]));

    await pressControl('Retry');
    await advanceTime();
    await pressControl('Next applicant');

    expect(screen.getByRole('heading', { name: '2 of 2' })).toBeOnTheScreen();
  });

  it('replace the status buttons once the status is final', async () => {
    mockView(createApplicant(1, 'rejected'));
    await openFirstApplicant();

    await pressControl('Go to next');

    expect(screen.getByText('Candidate 2')).toBeOnTheScreen();
  });
});

describe('changing the status', () => {
  it.each([
    ['viewed', ['Shortlist', 'Invite to interview', 'Make an offer', 'Reject']],
    ['interview', ['Make an offer', 'Reject']],
    ['offered', ['Reject']],
    ['rejected', []],
  ])('from %s offers %j', async (status, expectedLabels) => {
    mockView(createApplicant(1, status));

    await openFirstApplicant();

    const labels = ['Shortlist', 'Invite to interview', 'Make an offer', 'Reject'];
    expect(labels.filter((name) => screen.queryByRole('button', { name }))).toEqual(expectedLabels);
  });

  it('sends the message with the status', async () => {
    await openFirstApplicant();
    api.onPatch(STATUS_URL).reply(200, createApplicant(1, 'interview'));

    await pressControl('Invite to interview');
    await enterText('Message', 'Monday at 11');
    await pressControl('Yes, invite to interview');

    expect(getRequestBodies('patch', STATUS_URL)).toEqual([{ status: 'interview', message: 'Monday at 11' }]);
  });

  it('shows in the list before the list has reloaded', async () => {
    await openFirstApplicant();
    api.onPatch(STATUS_URL).reply(200, createApplicant(1, 'shortlisted'));
    api.onGet(LIST_URL).reply(createDeferredReply().handleRequest);

    await pressControl('Shortlist');
    await pressControl('Yes, shortlist');
    await advanceTime();
    await pressControl('Back');

    expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
  });

  it('updates the counts of the list and of the job on going back', async () => {
    await openFirstApplicant();
    api.onGet(LIST_URL).reply(200, createApplicantPage([createApplicant(1, 'viewed')]));
    mockCompanyJobs([createJob({ newCount: 17 })]);

    await pressControl('Back');
    expect(await screen.findByRole('radio', { name: 'Viewed 1' })).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByText('17')).toBeOnTheScreen();
  });

  it('is not overwritten by a late response to the view request', async () => {
    const viewReply = createDeferredReply();
    api.onPost(VIEW_URL).reply(viewReply.handleRequest);
    api.onPatch(STATUS_URL).reply(200, createApplicant(1, 'rejected'));
    await openFirstApplicant();
    await pressControl('Reject');
    await pressControl('Yes, reject');
    await advanceTime();

    await viewReply.sendResponse(200, createApplicant(1, 'viewed'));

    expect(screen.getByRole('button', { name: 'Go to next' })).toBeOnTheScreen();
  });

  it('shows the current status and closes the sheet after a conflict', async () => {
    await openFirstApplicant();
    api.onPatch(STATUS_URL).reply(409, { message: 'This application has already moved on.' });
    mockView(createApplicant(1, 'interview'));

    await pressControl('Shortlist');
    await pressControl('Yes, shortlist');
    await advanceTime();

    expect(getLastSnackbar()).toEqual({ text: 'This application has already moved on.' });
    expect(screen.queryByRole('button', { name: /shortlist/i })).not.toBeOnTheScreen();
  });
});
