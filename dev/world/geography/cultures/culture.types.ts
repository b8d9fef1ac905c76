export const ARCHITECTURES = [
  'classic',
  'modern',
  'mediterranean',
  'arabesque',
  'japanese',
  'tropical',
] as const;
export type Architecture = (typeof ARCHITECTURES)[number];

/** The vocabulary of hotel names and addresses. In a pattern, `*` is a name and `#` a number. */
export interface Culture {
  architecture: Architecture;
  names: string[];
  /** Words that may follow a name. */
  qualifiers: string[];
  budgetPatterns: string[];
  midrangePatterns: string[];
  luxuryPatterns: string[];
  streetPatterns: string[];
  localScriptNames?: string[];
}
