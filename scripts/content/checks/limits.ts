import iconGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import type { SourceLocation } from '@/scripts/content/sources/location';

export function checkCount(
  count: number,
  [min, max]: readonly [min: number, max: number],
  noun: string,
  location: SourceLocation,
): void {
  if (count >= min && count <= max) return;
  location.report(`must have ${min === max ? min : `${min} to ${max}`} ${noun}, got ${count}`);
}

/** Checks a title, role or meaning. The app shows these in the Latin font and in one script. */
export function checkLabel(text: string, location: SourceLocation, maxLength = Infinity): void {
  if (text.length > maxLength) {
    location.report(`must have at most ${maxLength} characters, got ${text.length}: "${text}"`);
  }
  if (/\p{Script=Han}/u.test(text)) {
    location.report(`must not contain hanzi, which only tips and notes can show: "${text}"`);
  }
}

export function checkIcon(name: string, location: SourceLocation): void {
  if (Object.hasOwn(iconGlyphs, name)) return;
  location.report(`"${name}" is not a MaterialCommunityIcons name`);
}
