/** The app's line art, as stroked SVG paths on a 96 × 96 grid. */

function drawCircle(x: number, y: number, r: number): string {
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
}

function drawRectangle(x: number, y: number, width: number, height: number, r: number): string {
  const corner = `a${r} ${r} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * r, height - 2 * r];
  return (
    `M${x + r} ${y}h${innerWidth}${corner} ${r} ${r}v${innerHeight}${corner} ${-r} ${r}` +
    `h${-innerWidth}${corner} ${-r} ${-r}v${-innerHeight}${corner} ${r} ${-r}z`
  );
}

const CLOUD = 'M27 72a17 17 0 0 1-2-34a23 23 0 0 1 45 2a16 16 0 0 1 0 32z';
const LOCK_BODY = `${drawRectangle(18, 42, 60, 45, 9)}${drawCircle(48, 60, 5)}M48 65v9`;

export const ART_PATHS = {
  basics: [
    drawRectangle(8, 62, 80, 12, 6),
    'M17 62c0-16 9-27 23-31M79 62c0-16-9-27-23-31',
    'M40 51V31a4 4 0 0 1 4-4h8a4 4 0 0 1 4 4v20M29 62V49M67 62V49',
    'M48 10v7M17 21l6 6M79 21l-6 6',
  ],
  electronics: [
    drawRectangle(28, 28, 40, 40, 7),
    drawRectangle(40, 40, 16, 16, 2),
    'M40 28V17H29M56 28V14M68 40h10V29M68 56h14M56 68v11h11M40 68v14M28 56H18v11M28 40H14',
    drawCircle(25, 17, 4),
    drawCircle(56, 10, 4),
    drawCircle(78, 25, 4),
    drawCircle(86, 56, 4),
    drawCircle(71, 79, 4),
    drawCircle(40, 86, 4),
    drawCircle(18, 71, 4),
    drawCircle(10, 40, 4),
  ],
  cnc: [
    'M31 7h34v18l-8 8H39l-8-8z',
    'M41 33v25l7 8l7-8V33M41 44l14-6M41 55l14-6',
    'M9 67h22v10h34V67h22v21H9z',
    'M22 40l4 6M74 40l-4 6M18 52l8 4M78 52l-8 4',
  ],
  qc: [
    drawRectangle(27, 8, 24, 14, 4),
    'M27 15h-9a6 6 0 0 0-6 6v59a6 6 0 0 0 6 6h30M51 15h9a6 6 0 0 1 6 6v12',
    'M23 38h20M23 52h13M23 66h13',
    drawCircle(63, 59, 18),
    'M55 59l6 6l11-12M76 72l13 14',
  ],
  cards: [
    drawRectangle(26, 16, 44, 62, 7),
    'M26 26l-13 3a6 6 0 0 0-4 7l9 37a6 6 0 0 0 8 4M70 26l13 3a6 6 0 0 1 4 7l-9 37a6 6 0 0 1-8 4',
    'M37 48l8 8l15-17',
  ],
  search: [drawCircle(42, 42, 28), 'M62 62l23 23', 'M34 35a8 8 0 1 1 12 7c-3 2-4 3-4 6M42 56v.5'],
  book: [
    'M48 25c-10-7-24-8-38-6v54c14-2 28-1 38 6c10-7 24-8 38-6V19c-14-2-28-1-38 6zM48 25v54',
    'M20 35c6 0 12 1 18 3M20 48c6 0 12 1 18 3M76 35c-6 0-12 1-18 3M76 48c-6 0-12 1-18 3',
  ],
  target: [
    'M78 39a35 35 0 1 1-21-21M65 48a21 21 0 1 1-17-17',
    drawCircle(45, 51, 7),
    'M45 51l28-28M70 26V15l9-8v10h10l-8 9z',
  ],
  bell: [
    'M19 69c6-6 8-13 8-27a21 21 0 0 1 42 0c0 14 2 21 8 27z',
    'M48 21v-8M39 77a9 9 0 0 0 18 0M12 38c0-8 3-15 9-21M84 38c0-8-3-15-9-21',
  ],
  phone: [
    drawRectangle(26, 7, 44, 82, 8),
    'M42 15h12M43 81h10',
    'M48 31l13 5v11c0 8-5 14-13 17c-8-3-13-9-13-17V36zM43 47l4 4l7-8',
    'M16 36l-6-3M15 48H8M16 60l-6 3M80 36l6-3M81 48h7M80 60l6 3',
  ],
  cloud: [CLOUD, 'M37 52l8 8l15-16'],
  cloudSync: [CLOUD, 'M40 62V41M33 48l7-7l7 7M57 41v21M50 55l7 7l7-7'],
  offline: [CLOUD, 'M16 12l66 72'],
  muted: ['M12 37h14l20-17v56L26 59H12z', 'M61 37l22 22M83 37L61 59'],
  headphones: [
    'M14 58V48a34 34 0 0 1 68 0v10',
    drawRectangle(12, 54, 17, 28, 7),
    drawRectangle(67, 54, 17, 28, 7),
    'M40 62v10M48 55v24M56 62v10',
  ],
  trophy: [
    'M29 13h38v24a19 19 0 0 1-38 0z',
    'M29 20H14c0 14 6 22 17 24M67 20h15c0 14-6 22-17 24M48 56v15',
    drawRectangle(31, 71, 34, 12, 4),
  ],
  flame: [
    'M46 8c4 16 29 26 29 53a27 27 0 0 1-54 0c0-10 5-18 11-24c1 6 3 9 7 11c-2-14 0-29 7-40z',
    'M48 88c-15-4-12-19 1-29c1 9 19 21-1 29z',
  ],
  lightBulb: [
    'M37 69c0-11-12-13-12-28a23 23 0 0 1 46 0c0 15-12 17-12 28z',
    'M38 78h20M43 87h10M48 69V50l-7-8M48 50l7-8',
    'M48 4v5M17 14l5 5M79 14l-5 5M7 42h7M82 42h7',
  ],
  star: ['M48 9l12 26l28 3l-21 19l6 28l-25-14l-25 14l6-28L8 38l28-3z'],
  chart: [
    'M9 84h78',
    drawRectangle(16, 52, 15, 24, 4),
    drawRectangle(40, 34, 15, 42, 4),
    drawRectangle(64, 13, 15, 63, 4),
  ],
  lock: [LOCK_BODY, 'M30 42V28a18 18 0 0 1 36 0v14'],
  openLock: [LOCK_BODY, 'M30 42V26a18 18 0 0 1 35-6', 'M75 16l6-5M78 27h8'],
  numbers: [
    'M18 14h60a10 10 0 0 1 10 10v36a10 10 0 0 1-10 10H44L27 85V70h-9A10 10 0 0 1 8 60V24a10 10 0 0 1 10-10z',
    'M21 35l7-5v24',
    'M39 36a7 7 0 1 1 12 5L39 54h15',
    'M62 30h13l-7 9a7.5 7.5 0 1 1-7 11',
  ],
  tones: [
    drawRectangle(8, 8, 36, 36, 9),
    drawRectangle(52, 8, 36, 36, 9),
    drawRectangle(8, 52, 36, 36, 9),
    drawRectangle(52, 52, 36, 36, 9),
    'M17 22h18M62 34l16-16M17 65l9 12l9-12M62 62l16 16',
  ],
  warning: ['M42 15a7 7 0 0 1 12 0l33 57a7 7 0 0 1-6 10H15a7 7 0 0 1-6-10z', 'M48 36v20M48 68v.5'],
};

export type ArtName = keyof typeof ART_PATHS;
