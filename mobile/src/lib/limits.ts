// The server enforces every limit. The app repeats those that it shows or checks before anything is sent.

export const MAX_SKILL_COUNT = 30;
export const MAX_KEYWORD_LENGTH = 100;
export const MAX_PREFERRED_CITY_COUNT = 5;
export const MAX_CITY_COUNT = 15;
export const MAX_EXPERIENCE_YEARS = 30;
export const MAX_CAREER_YEARS = 50;
export const MAX_SALARY_LPA = 999;
export const MAX_BULK_CHANGE_COUNT = 100;
export const MAX_RESUME_SIZE_BYTES = 5 * 1024 * 1024;
