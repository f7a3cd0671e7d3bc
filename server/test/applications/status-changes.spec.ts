import { describe, expect, it } from 'vitest';
import { createJobApplication } from '../support/factories.js';
import { clock } from '../support/test-server.js';

const RECRUITER_TRANSITIONS = {
  applied: ['viewed', 'shortlisted', 'interview', 'offered', 'rejected'],
  viewed: ['shortlisted', 'interview', 'offered', 'rejected'],
  shortlisted: ['interview', 'offered', 'rejected'],
  interview: ['offered', 'rejected'],
  offered: ['rejected'],
  rejected: [],
  withdrawn: [],
};
const SEEKER_TRANSITIONS = {
  applied: ['withdrawn'],
  viewed: ['withdrawn'],
  shortlisted: ['withdrawn'],
  interview: ['withdrawn'],
  offered: ['withdrawn'],
  rejected: [],
  withdrawn: [],
};
const STATUSES = Object.keys(RECRUITER_TRANSITIONS);

function changeStatus(application, actor, change) {
  return application[actor].client.patch(`/applications/${application.id}/status`).send(change);
}

async function getSeekerView({ id, seeker }) {
  const { body } = await seeker.client.get(`/applications/${id}`);
  const notifications = await seeker.client.get('/notifications');
  return {
    ...body,
    historyStatuses: body.history.map(({ status }) => status),
    notifications: notifications.body.items,
  };
}

describe.each([
  ['recruiter', RECRUITER_TRANSITIONS, ['withdrawn']],
  ['seeker', SEEKER_TRANSITIONS, STATUSES.filter((status) => status !== 'withdrawn')],
])('the %s', (actor, transitions, forbiddenStatuses) => {
  const allowedPairs = STATUSES.flatMap((status) => transitions[status].map((nextStatus) => [status, nextStatus]));

  it.each(allowedPairs)('can change %s to %s', async (status, nextStatus) => {
    const application = await createJobApplication({ status });

    const { body } = await changeStatus(application, actor, { status: nextStatus }).expect(200);

    expect(body).toMatchObject({ status: nextStatus, allowedStatuses: transitions[nextStatus] });
    expect(body.history.slice(-2)).toMatchObject([{ status }, { status: nextStatus }]);
  });

  it.each(STATUSES)('can make no other change from %s', async (status) => {
    const application = await createJobApplication({ status });
    const previousView = await getSeekerView(application);

    for (const nextStatus of STATUSES.filter((candidate) => !transitions[status].includes(candidate))) {
      const response = await changeStatus(application, actor, { status: nextStatus });

      expect(response.status, nextStatus).toBe(forbiddenStatuses.includes(nextStatus) ? 403 : 409);
    }
    expect(await getSeekerView(application)).toEqual(previousView);
  });
});

describe('PATCH /applications/:id/status', () => {
  it("adds the time and the recruiter's message to the seeker's timeline", async () => {
    const application = await createJobApplication();
    clock.advanceTime({ hours: 3 });

    await changeStatus(application, 'recruiter', { status: 'interview', message: ' Monday, 11 am.\nBring ID. ' });

    const { history } = await getSeekerView(application);
    expect(history.at(-1)).toEqual({
      status: 'interview',
      at: clock.now().toISOString(),
      message: 'Monday, 11 am.\nBring ID.',
    });
  });

  it('refuses a message of 1,001 characters and leaves the status unchanged', async () => {
    const application = await createJobApplication();

    await changeStatus(application, 'recruiter', { status: 'rejected', message: 'x'.repeat(1_001) }).expect(400);

    expect(await getSeekerView(application)).toMatchObject({ status: 'applied' });
  });

  it('refuses to change an anonymised application', async () => {
    const application = await createJobApplication();
    await application.seeker.client.delete('/account').expect(204);

    const response = await changeStatus(application, 'recruiter', { status: 'shortlisted' });

    expect(response.status).toBe(409);
  });

  it('records and notifies once when one change is sent concurrently', async () => {
    const application = await createJobApplication();

    await Promise.all(Array.from({ length: 20 }, () => changeStatus(application, 'recruiter', { status: 'offered' })));

    expect(await getSeekerView(application)).toMatchObject({
      historyStatuses: ['applied', 'offered'],
      notifications: [{ kind: 'status', applicationId: application.id }],
    });
  });

  it.each([
    ['viewed', 'shortlisted', 'interview', 'offered', 'rejected', 'withdrawn'],
    ['withdrawn', 'rejected', 'offered', 'interview', 'shortlisted', 'viewed'],
    ['interview', 'shortlisted', 'offered', 'viewed', 'withdrawn', 'rejected'],
  ])('leaves a valid history after concurrent changes that start with %s', async (...statuses) => {
    const application = await createJobApplication();

    const responses = await Promise.all(
      statuses.map((status) => changeStatus(application, status === 'withdrawn' ? 'seeker' : 'recruiter', { status })),
    );

    const { status, historyStatuses } = await getSeekerView(application);
    const acceptedStatuses = responses.filter(({ ok }) => ok).map(({ body }) => body.status);
    expect(historyStatuses.slice(1).toSorted()).toEqual(acceptedStatuses.toSorted());
    expect(historyStatuses.at(-1)).toBe(status);
    expect(status).toBeOneOf(['rejected', 'withdrawn']);
    for (const [index, previousStatus] of historyStatuses.slice(0, -1).entries()) {
      const allowedStatuses = [...RECRUITER_TRANSITIONS[previousStatus], ...SEEKER_TRANSITIONS[previousStatus]];
      expect(allowedStatuses).toContain(historyStatuses[index + 1]);
    }
  });
});
