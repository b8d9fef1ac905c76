import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { insertHotel } from './catalogueFactories';

export const REVIEW_BODY = 'Quiet rooms and kind staff.';

export async function createHotelTarget({ db }, values = {}) {
  const hotel = await insertHotel(db, values);
  return { targetType: 'hotel', targetId: hotel.id };
}

export function getListUrl(path, { targetType, targetId }) {
  return `${path}?targetType=${targetType}&targetId=${targetId}`;
}

export function createImage(width = 32, height = 24) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export const SMALL_JPEG = await createImage().jpeg().toBuffer();

export function createUploadForm(fields = {}, file = SMALL_JPEG) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export function postReview(author, target, values = {}) {
  return author.call('POST', '/reviews', { ...target, rating: 4, body: REVIEW_BODY, ...values });
}

export function postComment(author, review, body = 'I agree.') {
  return author.call('POST', '/comments', { reviewId: review.id, body });
}

export function postPhoto(author, fields, file?) {
  return author.call('POST', '/photos', createUploadForm(fields, file));
}

export function postReports(reporters, itemType, item, reason = 'Spam') {
  const report = { itemType, itemId: item.id, reason };
  return Promise.all(reporters.map(reporter => reporter.call('POST', '/reports', report)));
}

export async function listStoredFiles({ dataDirectory }) {
  const entries = await readdir(dataDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => entry.name)
    .sort();
}

/** Follows `next` to the last page. */
export async function listAllItems(client, url) {
  const separator = url.includes('?') ? '&' : '?';
  let page = await client.call('GET', url);
  const items = page.items;
  while (page.next !== null) {
    page = await client.call('GET', `${url}${separator}cursor=${page.next}`);
    items.push(...page.items);
  }
  return items;
}
