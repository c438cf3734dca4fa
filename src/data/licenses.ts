import { getRequired } from '@/src/data/recordIndex';

export type LicenseEntry = {
  name: string;
  /** An SPDX expression. */
  license: string;
  credit?: string;
  paragraphs: string[];
};

export type LicenseSection = {
  category: 'voice' | 'fonts' | 'icons' | 'data' | 'libraries';
  entries: LicenseEntry[];
};

/** Loads the output of `npm run licenses` on first use. */
export function getLicenseSections(): LicenseSection[] {
  return require('@/assets/licenses.json');
}

export function getLicenseEntry(name: string): LicenseEntry {
  const entries = getLicenseSections().flatMap((section) => section.entries);
  return getRequired(new Map(entries.map((entry) => [entry.name, entry])), name, 'name');
}
