import type { Page } from '@playwright/test';

/** Returns a list that grows by the URL of each clip that the browser really starts to play. */
export async function recordPlayback(page: Page): Promise<string[]> {
  const playedUrls: string[] = [];
  page.on('console', (message) => {
    const [, url] = /^playing (.+)/.exec(message.text()) ?? [];
    if (url) playedUrls.push(url);
  });
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.onplaying = () => console.debug(`playing ${this.src}`);
      return play.call(this);
    };
  });
  return playedUrls;
}

/** Matches the URL of `audioFile`, which has a content hash before its extension. */
export function getClipUrlPattern(audioFile: string): RegExp {
  return new RegExp(`${audioFile.replace('.mp3', '')}\\.`);
}
