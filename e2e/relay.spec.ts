import { expect } from '@playwright/test';
import { test } from './support/call-fixtures.ts';
import { expectIncomingMedia, getMediaStatistics } from './support/media-statistics.ts';

const { TURN_URL, TURN_SECRET } = process.env;
if (!TURN_URL || !TURN_SECRET)
  throw new Error('Set TURN_URL and TURN_SECRET; see docs/video-calls.md');

test.use({ serverEnvironment: { TURN_URL, TURN_SECRET } });

test('exchanges audio and video through the TURN server', async ({ page, patientPage }) => {
  for (const participantPage of [page, patientPage]) {
    await expectIncomingMedia(participantPage);
    expect(await getMediaStatistics(participantPage)).toMatchObject({
      localCandidateType: 'relay',
    });
  }
});
