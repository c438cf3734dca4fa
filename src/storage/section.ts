import { groupBy, isNil } from 'es-toolkit';
import { z } from 'zod';

import type { StoredData } from '@/src/storage/storedData';

/** Maps one field of `StoredData` to the key `<field>`, or to several keys `<field>/<partition>`. */
export type Section = {
  field: keyof StoredData;
  /** Adds the value of `key` to `data`. Throws, and adds nothing, if `json` is invalid. */
  deserialize(data: StoredData, key: string, json: string): void;
  /** Returns the JSON of each key that the field needs. */
  serialize(data: StoredData): Map<string, string>;
};

export function isSectionKey({ field }: Section, key: string): boolean {
  return key === field || key.startsWith(`${field}/`);
}

export function createValueSection<Field extends keyof StoredData>(
  field: Field,
  schema: z.ZodType<StoredData[Field]>,
): Section {
  return {
    field,
    deserialize(data, _, json) {
      data[field] = schema.parse(JSON.parse(json));
    },
    serialize: (data) => new Map(isNil(data[field]) ? [] : [[field, JSON.stringify(data[field])]]),
  };
}

type PartitionOptions<Item> = {
  itemSchema: z.ZodType<Item>;
  getId(item: Item): string;
  getPartition(item: Item): string | number;
  listItems(data: StoredData): Item[];
  addItems(data: StoredData, items: Item[]): void;
};

/** Spreads a large collection over several keys, so that a change rewrites only a part of it. */
export function createPartitionedSection<Item>(
  field: keyof StoredData,
  { itemSchema, getId, getPartition, listItems, addItems }: PartitionOptions<Item>,
): Section {
  // Launch validates thousands of items, which repays compiling the schema.
  const partitionSchema = z.compile(z.array(itemSchema));
  // An item stays under its key when a new time zone or course would give it another partition:
  // a move takes two writes, and a kill between them would lose the item.
  const keysById = new Map<string, string>();

  function assignKey(item: Item): string {
    const key = keysById.get(getId(item)) ?? `${field}/${getPartition(item)}`;
    keysById.set(getId(item), key);
    return key;
  }

  return {
    field,
    deserialize(data, key, json) {
      const items = partitionSchema.parse(JSON.parse(json));
      for (const item of items) keysById.set(getId(item), key);
      addItems(data, items);
    },
    serialize(data) {
      const partitions = Object.entries(groupBy(listItems(data), assignKey));
      return new Map(partitions.map(([key, items]) => [key, JSON.stringify(items)]));
    },
  };
}
