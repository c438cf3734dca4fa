export type Problem = {
  file: string;
  line?: number;
  /** The path of the entry in the file, with list items numbered from 1: `words.3.pinyin`. */
  entry: string;
  message: string;
};

/** An entry of a source file. Reporting a problem records it, and the build continues. */
export type SourceLocation = {
  file: string;
  at(...keys: PropertyKey[]): SourceLocation;
  report(message: string): void;
};

export type Source<Data> = {
  data: Data;
  location: SourceLocation;
};

export function createLocation(
  file: string,
  problems: Problem[],
  findLine: (keyPath: PropertyKey[]) => number | undefined = () => undefined,
  keyPath: PropertyKey[] = [],
): SourceLocation {
  return {
    file,
    at: (...keys) => createLocation(file, problems, findLine, [...keyPath, ...keys]),
    report(message) {
      const entry = keyPath.map((key) => (typeof key === 'number' ? key + 1 : key)).join('.');
      problems.push({ file, line: findLine(keyPath), entry, message });
    },
  };
}

/** Pairs each item of a list with its own location. */
export function locateItems<Item>(items: readonly Item[], list: SourceLocation): Source<Item>[] {
  return items.map((data, index) => ({ data, location: list.at(index) }));
}

export function locateId({ data, location }: Source<{ id: string }>): Source<string> {
  return { data: data.id, location };
}

export function formatProblem({ file, line, entry, message }: Problem): string {
  return [line ? `${file}:${line}` : file, entry, message].filter(Boolean).join(': ');
}
