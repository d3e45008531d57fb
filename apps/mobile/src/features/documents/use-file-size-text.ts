import { useFormatters } from '../../i18n/use-formatters';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function useFileSizeText(sizeBytes: number): string {
  const { formatNumber } = useFormatters();

  return sizeBytes < MEGABYTE
    ? `${formatNumber(Math.ceil(sizeBytes / KILOBYTE))} KB`
    : `${formatNumber(sizeBytes / MEGABYTE, 1)} MB`;
}
