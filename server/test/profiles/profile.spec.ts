import { describe, expect, it } from 'vitest';
import { createNewSeeker, createSkillNames } from '../support/factories.js';
import { uploadPhoto, uploadResume } from '../support/files.js';
import { clock } from '../support/test-server.js';

const REQUIRED_FIELDS = { name: 'Asha Kulkarni', currentCity: 'Pune', skills: ['Java'] };

/** Sends each update as one new seeker, and returns the seeker with the last response's body. */
async function updateNewProfile(...updates) {
  const seeker = await createNewSeeker();
  let response;
  for (const changes of updates) {
    response = await seeker.client.put('/profile').send(changes);
  }
  return { seeker, body: response.body };
}

describe('PUT /profile', () => {
  it('leaves omitted fields unchanged', async () => {
    const fields = {
      ...REQUIRED_FIELDS,
      experienceMonths: 40,
      noticePeriodDays: 30,
      remoteOk: true,
      domains: ['qa'],
      expectedSalaryLpa: 12.5,
    };

    const { body } = await updateNewProfile(fields, { currentRole: 'Tester' }, {});

    expect(body).toMatchObject({ ...fields, currentRole: 'Tester' });
  });

  it.each([
    ['name', '  आशा   कुलकर्णी ', 'आशा कुलकर्णी'],
    ['currentCity', 'bangalore', 'Bengaluru'],
    ['skills', ['reactjs', 'React.js', 'node js', 'Tally Prime'], ['React', 'Node.js', 'Tally Prime']],
    ['skills', createSkillNames(30), createSkillNames(30)],
    ['preferredCities', ['Delhi NCR', 'gurgaon'], ['Delhi', 'Gurugram', 'Noida']],
    ['domains', ['qa', 'qa'], ['qa']],
    ['phoneNumber', '09876543210', '+91 98765 43210'],
    ['portfolioUrl', 'example.com', 'https://example.com'],
    ['currentRole', '  ', null],
  ])('stores %s in its canonical form (%#)', async (fieldName, value, expectedValue) => {
    const { body } = await updateNewProfile({ [fieldName]: value });

    expect(body[fieldName]).toEqual(expectedValue);
  });

  it.each([
    ['name', 'Your name is required.', ' '],
    ['name', 'Your name can have up to 100 characters.', 'a'.repeat(101)],
    ['currentCity', '"Atlantis" is not in our list of cities.', 'Atlantis'],
    ['currentCity', 'Choose one city, not a region.', 'Delhi NCR'],
    ['currentCity', 'The city is required.', ''],
    ['skills', 'Add at least one skill.', []],
    ['skills', 'Choose up to 30 skills.', createSkillNames(31)],
    ['skills', 'A skill can have up to 50 characters.', ['a'.repeat(51)]],
    ['skills', 'A skill needs at least one letter or digit.', ['--']],
    ['preferredCities', 'Choose up to 5 cities.', ['Delhi NCR', 'Pune', 'Chennai', 'Kochi']],
    ['domains', 'Choose a job role from the list.', ['sales']],
    ['experienceMonths', 'Experience must be from 0 to 50 years.', -1],
    ['noticePeriodDays', 'The notice period must be from 0 to 180 days.', 181],
    ['graduationYear', 'Enter the year in four digits, such as 2026.', 26],
    ['expectedSalaryLpa', 'Enter the salary in lakhs a year, such as 12 for ₹12,00,000.', 1_200_000],
    ['phoneNumber', 'Enter a valid phone number, such as 98765 43210.', '12345'],
    ['portfolioUrl', 'Enter a web address such as example.com.', 'javascript:alert(1)'],
    ['portfolioUrl', 'Enter a web address such as example.com.', 'github.com@other.example'],
    ['name', 'Your name needs at least one letter or digit.', '\u200B'],
  ])('refuses %s with: %s', async (fieldName, message, value) => {
    const { body } = await updateNewProfile({ [fieldName]: value });

    expect(body).toEqual({ statusCode: 400, message, fieldErrors: { [fieldName]: message } });
  });

  it('ignores the fields that only the server sets', async () => {
    const { body } = await updateNewProfile({
      resumeKey: 'resumes/other.pdf',
      onboardingCompletedAt: clock.now(),
      completeness: 100,
    });

    expect(body).toMatchObject({ resumeUrl: null, onboardingCompletedAt: null, completeness: 0 });
  });

  it('counts a fresher as 0 months of experience', async () => {
    const education = { degree: 'B.Tech', college: 'COEP', graduationYear: 2027 };

    const { body } = await updateNewProfile({ experienceMonths: 24 }, { isFresher: true, ...education });

    expect(body).toMatchObject({ isFresher: true, experienceMonths: 0, ...education });
  });

  it('ends fresher status when experience is stated', async () => {
    const { body } = await updateNewProfile({ isFresher: true }, { experienceMonths: 6 });

    expect(body).toMatchObject({ isFresher: false, experienceMonths: 6 });
  });
});

describe('completeness', () => {
  it.each([
    [0, { skills: createSkillNames(4) }],
    [20, { skills: createSkillNames(5) }],
    [20, { currentRole: 'Tester' }],
    [20, { preferredCities: ['Pune'] }],
    [20, { remoteOk: true }],
  ])('is %i for %j', async (expectedCompleteness, changes) => {
    const { body } = await updateNewProfile(changes);

    expect(body.completeness).toBe(expectedCompleteness);
  });

  it('reaches 100 for a fresher', async () => {
    const { seeker } = await updateNewProfile({
      isFresher: true,
      currentRole: 'Final-year student',
      skills: createSkillNames(5),
      remoteOk: true,
    });

    expect((await uploadPhoto(seeker)).body).toMatchObject({ completeness: 80, missingParts: ['resume'] });
    expect((await uploadResume(seeker)).body).toMatchObject({ completeness: 100, missingParts: [] });
  });
});

describe('onboarding', () => {
  it('starts at step 1', async () => {
    const { client } = await createNewSeeker();

    expect((await client.get('/profile')).body).toMatchObject({ onboardingStep: 1, onboardingCompletedAt: null });
  });

  it('saves the current step', async () => {
    const { seeker } = await updateNewProfile({ onboardingStep: 3 });

    expect((await seeker.client.get('/profile')).body.onboardingStep).toBe(3);
  });

  it.each(Object.keys(REQUIRED_FIELDS))('cannot be completed without %s', async (fieldName) => {
    const { seeker } = await updateNewProfile({ ...REQUIRED_FIELDS, [fieldName]: undefined });

    await seeker.client.post('/profile/complete-onboarding').expect(409);
  });

  it('completes without a résumé and keeps the first completion time', async () => {
    const { seeker } = await updateNewProfile(REQUIRED_FIELDS);
    const expectedTime = clock.now().toISOString();
    await seeker.client.post('/profile/complete-onboarding').expect(200);
    clock.advanceTime({ days: 1 });

    const response = await seeker.client.post('/profile/complete-onboarding');

    expect(response.body).toMatchObject({ onboardingStep: 4, onboardingCompletedAt: expectedTime, resumeUrl: null });
  });
});
