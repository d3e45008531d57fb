import { createPdf } from '@portal/test-support/pdf';
import { render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { UnencryptedPdfView } from '../../src/adapters/pdf-views';

jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');

const PLAIN_PDF = createPdf().toString();
const ENCRYPTED_PDF = PLAIN_PDF.replace('/Root', '/Encrypt 6 0 R /Root');

async function renderPdf(content) {
  const file = new File(Paths.cache, 'report.pdf');
  await file.write(content);
  const onError = jest.fn();

  await render(<UnencryptedPdfView uri={file.uri} accessibilityLabel="Report" onError={onError} />);
  return { onError };
}

test('renders an unencrypted PDF', async () => {
  await renderPdf(PLAIN_PDF);

  expect(await screen.findByLabelText('Report')).toBeOnTheScreen();
});

test('reports an encrypted PDF without mounting the native view', async () => {
  const { onError } = await renderPdf(ENCRYPTED_PDF);

  await waitFor(() => expect(onError).toHaveBeenCalled());
  expect(screen.queryByLabelText('Report')).toBeNull();
});
