import { setTimeout } from 'node:timers/promises';
import { MAX_PHOTOS_PER_DAY } from '@nightpin/core';
import { onTestFinished, vi } from 'vitest';
import { createImage, createUploadForm } from '../contentFactories';
import { callApi } from './httpClient';

const MEMBER_COUNT = 3;
const CALL_INTERVAL_MS = 5;
/** Wide enough to be stored as several files. */
const PHOTO = await createImage(400, 300).jpeg().toBuffer();

/** The status that stands for a call whose connection failed. */
export const NO_REPLY = 0;

/**
 * Starts members who read, review, comment and upload photos of `target` until `stop` is called.
 * Each call goes to the next of `servers`.
 */
export async function startMixedLoad(deployment, servers, target) {
  const replies = [];
  let isRunning = true;

  async function runMember(token) {
    let callCount = 0;
    let reviewId;

    async function recordCall(call, body?) {
      const server = servers[callCount++ % servers.length];
      const reply = await callApi(server, call, { token, body }).catch(() => ({
        status: NO_REPLY,
      }));
      replies.push({ call, server, ...reply });
      await setTimeout(CALL_INTERVAL_MS);
      return reply;
    }

    for (let revision = 1; isRunning; revision++) {
      const body = `A pleasant stay, revision ${revision}`;
      const review = await recordCall('POST /reviews', {
        ...target,
        rating: (revision % 5) + 1,
        body,
      });
      reviewId ??= review.data?.id;
      if (reviewId) await recordCall('POST /comments', { reviewId, body });
      if (revision <= MAX_PHOTOS_PER_DAY) {
        await recordCall('POST /photos', createUploadForm(target, PHOTO));
      }
      await recordCall('GET /hotels?bbox=2,48,3,49');
      await recordCall(`GET /hotels/${target.targetId}`);
    }
  }

  /** Waits for `count` further replies that match `predicate`. */
  function waitForReplies(count, predicate = () => true) {
    const startIndex = replies.length;
    const hasEnoughReplies = () => replies.slice(startIndex).filter(predicate).length >= count;
    return vi.waitUntil(hasEnoughReplies, { timeout: 60_000, interval: 10 });
  }

  const tokens = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, () => deployment.signIn(servers[0])),
  );
  const memberRuns = tokens.map(runMember);

  async function stop() {
    isRunning = false;
    await Promise.all(memberRuns);
    return replies;
  }

  onTestFinished(stop);
  await waitForReplies(20);
  return { waitForReplies, stop };
}
