import { readFile } from 'node:fs/promises';
import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import { createSignedInUser } from '@portal/test-support/users';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { getSamplePath } from '../support/samples-directory.ts';
import { callDocumentRoute, downloadDocument } from '../support/stored-documents.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);

const manifest = await readFile(getSamplePath('uploads/manifest.tsv'), 'utf8');
const samples = Papa.parse(manifest, { delimiter: '\t', header: true, skipEmptyLines: true }).data;
const { accepted, unsupported } = Object.groupBy(samples, ({ file }) =>
  file.startsWith('unsupported/') ? 'unsupported' : 'accepted',
);

test.each(accepted)('$file comes back byte for byte as $mime_type', async (sample) => {
  const content = await readFile(getSamplePath(`uploads/${sample.file}`));

  const download = await downloadDocument(user, await uploadDocument(server, user, { content }));

  expect(download.mimeType).toBe(sample.mime_type);
  expect(download.content.equals(content)).toBe(true);
});

test.each(unsupported)(
  '$file is refused by a message that names the accepted types',
  async ({ file }) => {
    const content = await readFile(getSamplePath(`uploads/${file}`));

    await expect(uploadDocument(server, user, { content })).rejects.toMatchObject({
      code: 'unsupported_file_type',
      message: expect.stringContaining('PDF, JPEG, PNG or HEIC'),
    });
  },
);

const images = await Promise.all(
  accepted
    .filter(({ file }) => /^(jpeg|png)\//.test(file))
    .map(async ({ file }) => ({ file, content: await readFile(getSamplePath(`uploads/${file}`)) })),
);

test.each(images)('$file has a thumbnail of under 20 kB', async ({ content }) => {
  const document = await uploadDocument(server, user, { content });

  const { contentBase64 } = await callDocumentRoute(routes.getDocumentThumbnail, user, document);

  expect(contentBase64.length).toBeLessThan(20_000);
});

test('every JPEG and PNG sample can be a page of one document', async () => {
  const document = await uploadDocument(server, user, {
    content: images.map(({ content }) => content),
  });

  expect(document.pageCount).toBe(images.length);
});
