import type { domainEnum } from '../database/tables/index.js';

export type Domain = (typeof domainEnum.enumValues)[number];

export const DOMAIN_LABELS: Record<Domain, string> = {
  software: 'Software',
  frontend: 'Frontend',
  backend: 'Backend',
  fullStack: 'Full-stack',
  mobile: 'Mobile',
  qa: 'QA and testing',
  devOps: 'DevOps',
  dataAnalytics: 'Data analytics',
  businessAnalytics: 'Business analytics',
  dataScience: 'Data science',
  uiUx: 'UI/UX design',
  productManagement: 'Product management',
  itSecurity: 'IT security',
  blockchain: 'Blockchain',
  arVr: 'AR/VR',
  iot: 'IoT',
};
