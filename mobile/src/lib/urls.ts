export function resolveApiPath(apiUrl: string, path: string): string {
  return apiUrl.replace(/\/+$/, '') + path;
}

/** Returns the job id of a link such as `mauka://jobs/<id>`. */
export function parseJobLink(url: string): string | null {
  return /\/jobs\/([\da-f-]{36})(?:[/?#]|$)/i.exec(url)?.[1] ?? null;
}

export function formatWebAddress(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
}
