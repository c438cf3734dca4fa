declare module 'hanviet-pinyin-words' {
  export function getHanviet(traditional: string, numberedSyllables: string[]): string;
  export function getAllHanvietsOfChar(traditionalCharacter: string): string[];
}
