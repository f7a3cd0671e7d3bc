import type { ProfileRow } from '../database/tables/index.js';

export const PROFILE_PARTS = ['photo', 'resume', 'skills', 'currentRole', 'preferredCities'] as const;
type ProfilePart = (typeof PROFILE_PARTS)[number];

const POINTS_PER_PART = 20;
const MIN_SKILL_COUNT = 5;

export function computeCompleteness(profile: ProfileRow): { completeness: number; missingParts: ProfilePart[] } {
  const hasPart: Record<ProfilePart, boolean> = {
    photo: profile.photoKey !== null,
    resume: profile.resumeKey !== null,
    skills: profile.skills.length >= MIN_SKILL_COUNT,
    currentRole: profile.currentRole !== null,
    preferredCities: profile.preferredCities.length > 0 || profile.remoteOk,
  };

  const missingParts = PROFILE_PARTS.filter((part) => !hasPart[part]);
  return { completeness: (PROFILE_PARTS.length - missingParts.length) * POINTS_PER_PART, missingParts };
}
