/** Returns a pattern that matches any of `alternatives`. `flags` replaces their own flags. */
export function combinePatterns(alternatives: RegExp[], flags: string): RegExp {
  return new RegExp(alternatives.map(({ source }) => source).join('|'), flags);
}
