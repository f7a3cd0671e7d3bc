import catalog from '../../../mobile/src/api/generated/catalog.json' with { type: 'json' };
import type { JobPost } from '../../../mobile/src/api/generated/index.js';
import type { Account } from '../../support/api-client.js';
import type { Api } from '../../support/api.js';

// The title, skills and cities are at the API's limits: 100 characters, 30 and 15.
const TITLE = 'Principal Distributed Systems and Site Reliability Engineer, Real-time Payments Infrastructure (UPI)';
const SKILLS = [
  'Large-scale distributed transaction reconciliation',
  ...['Java', 'AWS', 'Spring Boot', 'Docker', 'Kubernetes', 'Kafka', 'PostgreSQL', 'Redis', 'Terraform', 'Go'],
  ...['Python', 'Elasticsearch', 'Microservices', 'GraphQL', 'Prometheus', 'Grafana', 'Linux', 'Jenkins', 'Rust'],
  ...['React Native', 'TypeScript', 'Node.js', 'MongoDB', 'Cassandra', 'RabbitMQ', 'Ansible', 'Git', 'SQL', 'C++'],
];
const CITIES = catalog.cities
  .map(({ name }) => name)
  .sort((firstName, secondName) => secondName.length - firstName.length)
  .slice(0, 15);
const COMPANY_NAME = 'श्री वेंकटेश्वर सूचना प्रौद्योगिकी एवं अनुसंधान प्राइवेट लिमिटेड';

export async function createExtremeData(api: Api): Promise<{ seeker: Account; recruiter: Account; job: JobPost }> {
  const recruiter = await api.createRecruiter(COMPANY_NAME);
  const job = await api.createJob(
    {
      title: TITLE,
      skills: SKILLS,
      cities: CITIES,
      remote: true,
      minExpYears: 20,
      maxExpYears: 30,
      salaryMinLpa: 120.5,
      salaryMaxLpa: 250.5,
    },
    recruiter,
  );
  const seeker = await api.createSeeker(
    {
      name: 'श्रीमती लक्ष्मीप्रिया वेंकटनरसिंहराजू त्रिपाठी-चट्टोपाध्याय',
      currentCity: 'Thiruvananthapuram',
      experienceMonths: 359,
      currentRole: 'Senior Principal Distributed Systems Architect',
      currentCompany: COMPANY_NAME,
      noticePeriodDays: 90,
      phoneNumber: '+91 98765 43210',
      portfolioUrl: 'https://portfolio.example.com/lakshmipriya-venkatanarasimharaju/projects',
      skills: SKILLS,
      preferredCities: CITIES.slice(0, 5),
      remoteOk: true,
      expectedSalaryLpa: 250.5,
    },
    'लक्ष्मीप्रिया वेंकटनरसिंहराजू त्रिपाठी-चट्टोपाध्याय का रिज़्यूमे (अंतिम संस्करण).pdf',
  );
  for (const keyword of SKILLS.slice(0, 10)) {
    await seeker.fetchJson('POST', '/alerts', { keyword, cities: CITIES, skills: SKILLS, companyName: COMPANY_NAME });
  }
  return { seeker, recruiter, job };
}
