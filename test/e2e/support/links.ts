import type {Page} from '@playwright/test';
import type {Play} from 'domain/play/types';
import {createHttpShareApi} from 'services/http/createHttpShareApi';
import {SERVER_URL} from './browserConfig';

export const serverShareApi = createHttpShareApi({
  apiUrl: SERVER_URL,
  linkUrl: SERVER_URL,
});

/** Creates a live link on the real server. */
export async function publishPlay(play: Play, shareName: string | null = null) {
  const shareId = await serverShareApi.createShare(play, shareName);
  return {shareId, url: serverShareApi.getShareUrl(shareId)};
}

export const BOARD_URL = `${SERVER_URL}/board`;

/** The live link and the start screen have a court too, but not this button. */
export async function waitForWebEditor(page: Page) {
  await page.getByRole('button', {name: 'Send to my board'}).waitFor();
  await page.getByTestId('court-surface').waitFor();
}

/** Opens the web board on an empty court. */
export async function startWebDraft(page: Page, sport = 'Tennis') {
  await page.goto(BOARD_URL);
  await page.getByRole('radio', {name: sport}).click();
  await page.getByRole('button', {name: 'Blank court'}).click();
  await waitForWebEditor(page);
}

/** Opens the web board on a copy of `play`. */
export async function openWebCopy(page: Page, play: Play) {
  const {shareId} = await publishPlay(play);
  await page.goto(`${BOARD_URL}?from=${shareId}`);
  await waitForWebEditor(page);
  return shareId;
}

/** Returns the URL that the open sheet shows. */
export function readLinkUrl(page: Page) {
  return page
    .getByRole('dialog')
    .getByText(/\/p\/\w{10}$/)
    .innerText();
}

/** Makes localStorage behave as if it were full. Call it before the page loads. */
export async function refuseStorageWrites(page: Page) {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Quota exceeded.', 'QuotaExceededError');
    };
  });
}
