import type {
  Application,
  CreateJobRequest,
  JobPost,
  UpdateProfileRequest,
} from '../../mobile/src/api/generated/index.js';
import { createFakeReceiptId } from '../../server/dev/fakes/fake-receipt-verifier.js';
import type { MailMessage } from '../../server/src/mail/mailer.js';
import { Account, ApiClient } from './api-client.js';
import { createResume } from './files.js';
import { runCreateAdminCommand, type Server } from './server.js';

const SIGN_IN_CODE_LENGTH = 6;

const DEFAULT_PROFILE: UpdateProfileRequest = {
  name: 'Asha Kulkarni',
  currentCity: 'Pune',
  experienceMonths: 36,
  skills: ['Java', 'AWS'],
  preferredCities: ['Pune'],
};

const DEFAULT_JOB: CreateJobRequest = {
  title: 'Backend Engineer',
  domain: 'backend',
  skills: ['Java', 'AWS'],
  cities: ['Pune'],
  minExpYears: 2,
  maxExpYears: 5,
  description: 'Build and run the services behind our payments.',
  status: 'open',
};

/** Creates test data through the server's HTTP API, and reads the e-mails that it has sent. */
export class Api extends ApiClient {
  private accountCount = 0;

  constructor(readonly server: Server) {
    super(server.url);
  }

  async getLatestMail(email: string): Promise<MailMessage> {
    const mail = (await this.fetchJson<MailMessage[]>('GET', `/dev/mails?to=${encodeURIComponent(email)}`)).at(-1);
    if (!mail) {
      throw new Error(`No e-mail was sent to ${email}`);
    }
    return mail;
  }

  async getSignInCode(email: string): Promise<string> {
    return (await this.getLatestMail(email)).subject.slice(0, SIGN_IN_CODE_LENGTH);
  }

  async signIn(email: string): Promise<Account> {
    await this.fetchJson('POST', '/auth/code', { email });
    const code = await this.getSignInCode(email);
    return new Account(this.server.url, await this.fetchJson('POST', '/auth/verify', { email, code }));
  }

  /** The account has a role, but no profile or company yet. */
  async createAccount(role: 'seeker' | 'recruiter'): Promise<Account> {
    this.accountCount += 1;
    const account = await this.signIn(`${role}${this.accountCount}@example.com`);
    account.session.user = await account.fetchJson('PUT', '/account/role', { role });
    return account;
  }

  async createSeeker(profile: UpdateProfileRequest = {}, resumeFileName?: string): Promise<Account> {
    const { name, buffer } = await createResume(resumeFileName);
    const resumeForm = new FormData();
    resumeForm.append('file', new File([new Uint8Array(buffer)], name));

    const seeker = await this.createAccount('seeker');
    await seeker.fetchJson('PUT', '/profile', { ...DEFAULT_PROFILE, ...profile });
    await seeker.fetchJson('PUT', '/profile/resume', resumeForm);
    await seeker.fetchJson('POST', '/profile/complete-onboarding');
    return seeker;
  }

  async createRecruiter(companyName = 'Kestrel Cloud'): Promise<Account> {
    const recruiter = await this.createAccount('recruiter');
    await recruiter.fetchJson('PUT', '/company', { name: companyName, size: '51-200' });
    return recruiter;
  }

  async createAdmin(): Promise<Account> {
    const email = 'admin@example.com';
    await runCreateAdminCommand(this.server, email);
    return this.signIn(email);
  }

  /** Without `recruiter`, the job belongs to a new company. */
  async createJob(job: Partial<CreateJobRequest> = {}, recruiter?: Account): Promise<JobPost> {
    return (recruiter ?? (await this.createRecruiter())).fetchJson('POST', '/jobs', { ...DEFAULT_JOB, ...job });
  }

  createApplication(seeker: Account, job: JobPost): Promise<Application> {
    return seeker.fetchJson('POST', `/jobs/${job.id}/apply`);
  }

  async buyMembership(seeker: Account): Promise<void> {
    await seeker.fetchJson('POST', '/membership', { storeReceiptId: createFakeReceiptId() });
  }
}
