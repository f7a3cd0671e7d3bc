import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createPage, createProfile } from '../../../test/fixtures';
import { openTab, pressControl } from '../../../test/interactions';
import { getRequestParams } from '../../../test/requests';
import { advanceTime, api, renderSignedInApp } from '../../../test/testApp';

function createInsights(fields = {}) {
  return {
    completeness: 60,
    missingParts: ['photo', 'skills'],
    views30d: 0,
    viewsByDay: [],
    skillRecommendations: [],
    applications: [],
    ...fields,
  };
}

function createComparison(fields = {}) {
  return {
    applicationId: 'application-1',
    jobTitle: 'Platform Engineer',
    companyName: 'Kestrel Cloud',
    applicantCount: 38,
    matchScore: 83,
    percentile: 78,
    missingSkills: [],
    ...fields,
  };
}

async function openInsights(fields = {}) {
  api.onGet('/insights').reply(200, createInsights(fields));
  await renderSignedInApp();
  await openTab('Insights');
  await screen.findByText('How you compare');
}

describe('the profile figures', () => {
  it('describes the views of each day to a screen reader', async () => {
    await openInsights({
      views30d: 2,
      viewsByDay: [
        { date: '2027-01-04', viewCount: 2 },
        { date: '2027-01-05', viewCount: 0 },
      ],
    });

    expect(screen.getByText('2 profile views')).toBeOnTheScreen();
    expect(screen.getByLabelText('Profile views by day: 2 on 4 Jan')).toBeOnTheScreen();
  });

  it('refreshes the completeness after a missing part is edited', async () => {
    await openInsights();
    await pressControl(/List 5 skills/);
    api.onPut('/profile').reply(200, createProfile());
    api.onGet('/insights').reply(200, createInsights({ completeness: 80, missingParts: ['photo'] }));

    await pressControl('Save');

    expect(await screen.findByLabelText('Profile completeness 80%')).toBeOnTheScreen();
  });

  it('searches for a recommended skill', async () => {
    api.onGet('/jobs').reply(200, createPage([], { totalCount: 0 }));
    await openInsights({ skillRecommendations: [{ skill: 'Kafka', jobCount: 31 }] });

    await pressControl('+31 jobs');
    await advanceTime();

    expect(getRequestParams('/jobs')[0].skills).toEqual(['Kafka']);
  });
});

describe('the comparisons', () => {
  it.each([0, 78])('shows a percentile of %i', async (percentile) => {
    await openInsights({ applications: [createComparison({ percentile })] });

    expect(screen.getByText(`You score higher than ${percentile}% of other applicants`)).toBeOnTheScreen();
  });

  it('shows "Too few applicants to compare" without a percentile', async () => {
    await openInsights({ applications: [createComparison({ percentile: null })] });

    expect(screen.getByText('Too few applicants to compare')).toBeOnTheScreen();
  });

  it('lists the missing skills', async () => {
    await openInsights({ applications: [createComparison({ missingSkills: ['Kubernetes'] })] });

    expect(screen.getByText('Kubernetes')).toBeOnTheScreen();
  });

  it('shows the applications beyond the first 20 on request', async () => {
    await openInsights({
      applications: range(21).map((index) => createComparison({ applicationId: `application-${index}` })),
    });

    await pressControl('Show more');

    expect(screen.getAllByText('Platform Engineer')).toHaveLength(21);
  });

  it('leads a seeker without applications to the feed', async () => {
    await openInsights();

    await pressControl('Apply to your first job');

    expect(await screen.findByText('Jobs for you')).toBeOnTheScreen();
  });
});
