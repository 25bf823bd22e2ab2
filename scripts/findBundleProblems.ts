import type { Variant } from './variants';

export interface BundleContents {
  variant: Variant;
  code: string;
  /** Relative to the repository root, with forward slashes. */
  modulePaths: string[];
}

const OTHER_VARIANTS: Record<Variant, Variant> = {
  citizen: 'workflow',
  workflow: 'citizen',
};

/** Describes everything in a bundle that must not reach production. */
export function findBundleProblems(
  { variant, code, modulePaths }: BundleContents,
  forbiddenTexts: string[],
): string[] {
  const forbiddenDirectories = [
    'dev/',
    'test/',
    `src/screens/${OTHER_VARIANTS[variant]}/`,
  ];
  const moduleProblems = modulePaths
    .filter(modulePath =>
      forbiddenDirectories.some(directory => modulePath.startsWith(directory)),
    )
    .map(modulePath => `includes the module ${modulePath}`);
  const textProblems = forbiddenTexts
    .filter(text => code.includes(text))
    .map(text => `includes the development value "${text}"`);
  return [...moduleProblems, ...textProblems];
}
