import { formatWebAddress, parseJobLink, resolveApiPath } from './urls';

const JOB_ID = '0b9f6c1e-52a4-4d3b-9c57-7e1d2a8f4b60';

describe('parseJobLink', () => {
  it.each([`mauka://jobs/${JOB_ID}`, `https://mauka.example/share/jobs/${JOB_ID}?source=chat`])('reads %s', (url) => {
    expect(parseJobLink(url)).toBe(JOB_ID);
  });

  it.each(['mauka://jobs/', 'mauka://jobs/42', `mauka://jobs/${JOB_ID}0`, `mauka://alerts/${JOB_ID}`])(
    'ignores %s',
    (url) => {
      expect(parseJobLink(url)).toBeNull();
    },
  );
});

it('resolveApiPath keeps the base path and drops its trailing slash', () => {
  expect(resolveApiPath('https://mauka.example/api/', '/health')).toBe('https://mauka.example/api/health');
});

it('formatWebAddress drops the scheme, "www" and the trailing slash', () => {
  expect(formatWebAddress('https://www.example.com/careers/')).toBe('example.com/careers');
});
