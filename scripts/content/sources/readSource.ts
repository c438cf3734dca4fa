import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';

import { isNode, LineCounter, parseDocument } from 'yaml';
import type { z } from 'zod';

import { createLocation, type Problem, type Source } from '@/scripts/content/sources/location';

/** Undoes what editors and Chinese input methods do to YAML's structure. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\p{Space_Separator}/gu, ' ')
    .replace(/^([ -]*[A-Za-z]+)：/gm, '$1: ');
}

const describeIssue: z.core.$ZodErrorMap = (issue) =>
  issue.input === undefined ? 'is required' : undefined;

/** Zod reports a union as a whole. Returns the issues of its last, general branch instead. */
function expandIssue(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
  if (issue.code !== 'invalid_union') return [issue];
  const branchIssues = issue.errors.at(-1)?.flatMap(expandIssue) ?? [];
  return branchIssues.map((inner) => ({ ...inner, path: [...issue.path, ...inner.path] }));
}

/** Reads a YAML file. Adds to `problems` and returns undefined if it does not match `schema`. */
export function readSource<Data>(
  file: string,
  schema: z.ZodType<Data>,
  problems: Problem[],
): Source<Data> | undefined {
  const bytes = existsSync(file) ? readFileSync(file) : undefined;
  if (!bytes || !isUtf8(bytes)) {
    createLocation(file, problems).report(bytes ? 'must be saved as UTF-8' : 'does not exist');
    return undefined;
  }

  const lineCounter = new LineCounter();
  // The failsafe schema reads every scalar as a string, so the meaning "1.500" is not a number.
  const document = parseDocument(normalizeText(bytes.toString()), {
    schema: 'failsafe',
    lineCounter,
    prettyErrors: false,
  });
  const [syntaxError] = document.errors;
  if (syntaxError) {
    const message = `invalid YAML (${syntaxError.message}); check the indentation, and quote text that starts with [ or contains ": "`;
    createLocation(file, problems, () => lineCounter.linePos(syntaxError.pos[0]).line).report(
      message,
    );
    return undefined;
  }

  function findLine(keyPath: PropertyKey[]): number | undefined {
    const node = document.getIn(keyPath, true);
    if (isNode(node) && node.range) return lineCounter.linePos(node.range[0]).line;
    return keyPath.length > 0 ? findLine(keyPath.slice(0, -1)) : undefined;
  }

  const location = createLocation(file, problems, findLine);
  const result = schema.safeParse(document.toJS(), { error: describeIssue });
  if (result.success) return { data: result.data, location };
  for (const issue of result.error.issues.flatMap(expandIssue)) {
    location.at(...issue.path).report(issue.message);
  }
  return undefined;
}
