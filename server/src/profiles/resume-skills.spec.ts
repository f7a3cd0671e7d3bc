import { describe, expect, it } from 'vitest';
import { SKILL_ENTRIES } from '../catalog/catalog.js';
import { findSkillsInText } from './resume-skills.js';

describe('findSkillsInText', () => {
  it('finds every catalog skill in a list of skills', () => {
    const names = SKILL_ENTRIES.map(([name]) => name);

    expect(names.filter((name) => findSkillsInText(`Skills: ${name}`).join() !== name)).toEqual([]);
  });

  it.each([
    ['reactjs, React.js, k8s and postgres', ['React', 'Kubernetes', 'PostgreSQL']],
    ['Built React Native apps in JavaScript', ['React Native', 'JavaScript']],
    ['Languages: C, C++, C#, R and Go.', ['C', 'C++', 'C#', 'R', 'Go']],
    ['C/C++, HTML/CSS, CI/CD, PL/SQL', ['C', 'C++', 'HTML', 'CSS', 'CI/CD', 'PL/SQL']],
    ['SKILLS\n• Swift\n• Dart\n• R', ['Swift', 'Dart', 'R']],
    ['Wrote tools in Rust and Python', ['Rust', 'Python']],
    ['Ran Go services and reports using Excel', ['Go', 'Excel']],
    ['ASP.NET, Socket.IO, Node.js/Express', ['ASP.NET', 'Socket.IO', 'Node.js', 'Express.js']],
    ['Java, Spring\nBoot, Machine\nLearning, Kuber-\nnetes', ['Java', 'Spring Boot', 'Machine Learning', 'Kubernetes']],
    ['Azure\nDatabricks', ['Azure', 'Databricks']],
    ['Python, Spring 2024', ['Python']],
    ['Python, R & D', ['Python']],
    ['Java\nR. Kumar', ['Java']],
  ])('reads %j as %j', (text, expectedSkills) => {
    expect(findSkillsInText(text)).toEqual(expectedSkills);
  });

  it.each([
    'Helped the product go to market',
    'Intern, Spring 2024',
    'Spring/Summer 2024',
    'Head of R&D',
    'Ravi C. Kumar',
    'Priya R',
    'Rao, C. R., and Sharma, R. (2020)',
    'M.L. Sharma',
    'I am a quick learner',
    'Modelled the air flow in a turbine',
    'Trained the sales force',
    'Grade: C',
    'Hyderabad, TS\nSKILLS',
    'American Express, Gurugram',
    'I excel at swift decisions and leave the rest',
    'A scala-\nble design',
    'https://example.com/python/docker',
    'github.com/asha/react-demo',
    'behance.net/asha',
    'java.asha@example.com',
  ])('finds no skill in %j', (text) => {
    expect(findSkillsInText(text)).toEqual([]);
  });
});
