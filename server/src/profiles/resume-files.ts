import { randomUUID } from 'node:crypto';
import type { UploadLimit } from '../files/file-upload.decorators.js';
import type { NewFile } from '../files/files.service.js';
import { findSkillsInText } from './resume-skills.js';

const MAX_FILE_NAME_LENGTH = 200;

export const RESUME_UPLOAD_LIMIT: UploadLimit = {
  maxBytes: 5 * 1024 * 1024,
  message: 'The résumé must be a PDF of 5 MB or less.',
};

export interface ResumeFile extends NewFile {
  fileName: string;
  /** Null when the PDF has no text. */
  skills: string[] | null;
}

export function createResumeFile(uploadName: string, bytes: Uint8Array, text: string): ResumeFile {
  return {
    key: `resumes/${randomUUID()}.pdf`,
    bytes,
    fileName: toPdfFileName(uploadName),
    skills: text.trim() === '' ? null : findSkillsInText(text),
  };
}

/** The name always ends in `.pdf`, because the recruiter's device chooses a viewer by extension. */
function toPdfFileName(uploadName: string): string {
  const fileName = uploadName
    .replace(/\p{Cc}/gu, '')
    .replace(/[/\\]/g, '_')
    .slice(0, MAX_FILE_NAME_LENGTH)
    .toWellFormed();
  return /\.pdf$/i.test(fileName) ? fileName : `${fileName}.pdf`;
}
