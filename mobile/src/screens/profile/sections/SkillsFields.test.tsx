import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createBlankProfile, createPage, createPickedFile } from '../../../../test/fixtures';
import { enterText, pressControl } from '../../../../test/interactions';
import { createDeferredReply, getRequestBodies } from '../../../../test/requests';
import { advanceTime, api, renderSignedInApp, services } from '../../../../test/testApp';

async function openSkillsStep(fields = {}) {
  api.onGet('/profile').reply(200, createBlankProfile({ onboardingStep: 3, ...fields }));
  await renderSignedInApp();
}

async function submitSkillText(text) {
  await enterText('Your skills', text);
  await act(async () => fireEvent(screen.getByLabelText('Your skills'), 'submitEditing'));
  await advanceTime();
}

function getAddedSkills() {
  return screen.queryAllByLabelText(/^Remove /).map(({ props }) => props.accessibilityLabel.replace('Remove ', ''));
}

function createSkills(count) {
  return range(count).map((index) => `Skill ${index}`);
}

describe('typing skills', () => {
  it('requires one skill', async () => {
    await openSkillsStep();

    await pressControl('Continue');

    expect(screen.getByText('Add at least one skill.')).toBeOnTheScreen();
  });

  it("adds each typed skill once, under the catalog's name", async () => {
    const namesBySpelling = { reactjs: 'React', 'react js': 'React', 'node js': 'Node.js' };
    api
      .onGet('/skills')
      .reply(({ params }) => [200, createPage([], { exactMatch: namesBySpelling[params.query] ?? null })]);
    await openSkillsStep();

    await submitSkillText('reactjs, node js, react js, Tally');

    expect(getAddedSkills()).toEqual(['React', 'Node.js', 'Tally']);
  });

  it('keeps the typed spelling when the lookup fails', async () => {
    api.onGet('/skills').networkError();
    await openSkillsStep();

    await submitSkillText('reactjs');

    expect(getAddedSkills()).toEqual(['reactjs']);
  });

  it('does not restore a skill that was removed during its lookup', async () => {
    const lookup = createDeferredReply();
    api.onGet('/skills').reply(({ params }) => (params.query ? lookup.handleRequest() : [200, createPage()]));
    await openSkillsStep({ skills: ['Java'] });
    await submitSkillText('reactjs');

    await pressControl('Remove reactjs');
    await lookup.sendResponse(200, createPage([], { exactMatch: 'React' }));

    expect(getAddedSkills()).toEqual(['Java']);
  });

  it('replaces the typed prefix with the chosen suggestion', async () => {
    api.onGet('/skills').reply(200, createPage(['Kubernetes'], { exactMatch: null }));
    await openSkillsStep();
    await enterText('Your skills', 'kube');

    await pressControl('Add Kubernetes');

    expect(getAddedSkills()).toEqual(['Kubernetes']);
    expect(screen.getByLabelText('Your skills')).toHaveDisplayValue('');
  });

  it('saves a skill that was typed but not added', async () => {
    api.onPut('/profile').reply(200, createBlankProfile());
    await openSkillsStep({ skills: ['Java'] });
    await enterText('Your skills', 'AWS');

    await pressControl('Continue');

    expect(getRequestBodies('put', '/profile')).toEqual([{ skills: ['Java', 'AWS'], onboardingStep: 4 }]);
  });

  it('leaves the skills beyond 30 in the field', async () => {
    await openSkillsStep({ skills: createSkills(29) });

    await submitSkillText('Java, AWS, SQL');

    expect(screen.getByText('30 of 30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your skills')).toHaveDisplayValue('AWS, SQL');
  });

  it('lets the text be cleared at 30 skills', async () => {
    await openSkillsStep({ skills: createSkills(29) });
    await submitSkillText('Java, AWS');

    await enterText('Your skills', '');

    expect(screen.getByLabelText('Your skills')).toHaveDisplayValue('');
  });
});

describe('"Fill from my résumé"', () => {
  it('uploads a résumé and adds only the confirmed skills', async () => {
    services.filePicker.pickPdf.mockResolvedValue(createPickedFile('Asha.pdf'));
    api.onPut('/profile/resume').reply(200, createBlankProfile({ resumeFileName: 'Asha.pdf' }));
    api.onGet('/profile/resume/skills').reply(200, { hasText: true, skills: ['Java', 'AWS', 'SQL'] });
    await openSkillsStep({ skills: ['java'] });

    await pressControl('Fill from my résumé');
    await pressControl('SQL', 'checkbox');
    await pressControl('Add 1 skill');

    expect(getAddedSkills()).toEqual(['java', 'AWS']);
  });

  it('selects only as many skills as fit', async () => {
    api.onGet('/profile/resume/skills').reply(200, { hasText: true, skills: ['Java', 'AWS'] });
    await openSkillsStep({ skills: createSkills(29), resumeFileName: 'Asha.pdf' });

    await pressControl('Fill from my résumé');

    expect(await screen.findByRole('checkbox', { name: 'Java' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'AWS' })).toBeDisabled();
  });

  it.each([
    [{ hasText: false, skills: [] }, /No text was found/],
    [{ hasText: true, skills: [] }, /We found no tech skills/],
    [{ hasText: true, skills: ['Java'] }, /You already have every skill/],
  ])('explains why %j adds nothing', async (resumeSkills, expectedText) => {
    api.onGet('/profile/resume/skills').reply(200, resumeSkills);
    await openSkillsStep({ skills: ['Java'], resumeFileName: 'Asha.pdf' });

    await pressControl('Fill from my résumé');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
