import { expect, type Page } from '@playwright/test';

const MIN_NEW_FRAME_COUNT = 10;

/** One beep of the fake microphone has many times this energy. */
export const SILENCE_ENERGY = 0.0001;

/** Keeps the page's peer connections in `window.peerConnections`. Call it before navigating. */
export function recordPeerConnections(page: Page) {
  return page.addInitScript(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
  });
}

/** Reads the statistics of the page's latest peer connection. */
export async function getMediaStatistics(page: Page) {
  const reports = await page.evaluate(async () => [
    ...((await window.peerConnections.at(-1)?.getStats())?.values() ?? []),
  ]);
  const findReport = (id) => reports.find((report) => report.id === id);
  const findInbound = (kind) =>
    reports.find((report) => report.type === 'inbound-rtp' && report.kind === kind);

  const transport = reports.find((report) => report.type === 'transport');
  const candidatePair = findReport(transport?.selectedCandidatePairId);

  return {
    decodedFrameCount: findInbound('video')?.framesDecoded ?? 0,
    audioEnergy: findInbound('audio')?.totalAudioEnergy ?? 0,
    audioSeconds: findInbound('audio')?.totalSamplesDuration ?? 0,
    iceUsernameFragment: transport?.iceLocalUsernameFragment,
    localCandidateType: findReport(candidatePair?.localCandidateId)?.candidateType,
  };
}

/** Returns the energy of the next two seconds of received audio. The fake microphone beeps in each. */
export async function measureAudioEnergy(page: Page) {
  const start = await getMediaStatistics(page);
  await expect
    .poll(async () => (await getMediaStatistics(page)).audioSeconds)
    .toBeGreaterThan(start.audioSeconds + 2);

  return (await getMediaStatistics(page)).audioEnergy - start.audioEnergy;
}

/** Asserts that `page` decodes new video frames and audible sound from now on. */
export async function expectIncomingMedia(page: Page) {
  const start = await getMediaStatistics(page);

  await expect
    .poll(async () => (await getMediaStatistics(page)).decodedFrameCount)
    .toBeGreaterThan(start.decodedFrameCount + MIN_NEW_FRAME_COUNT);
  await expect
    .poll(async () => (await getMediaStatistics(page)).audioEnergy)
    .toBeGreaterThan(start.audioEnergy + SILENCE_ENERGY);
}
