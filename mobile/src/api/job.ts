import type { JobPost, MatchedJob } from './generated';

/** The fields that a job has for every role. */
export type Job = Pick<JobPost, keyof JobPost & keyof MatchedJob>;
