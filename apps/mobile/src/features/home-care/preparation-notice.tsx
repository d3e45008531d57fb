import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

/** Shows each instruction of `items` once. Renders nothing when they have none. */
export function PreparationNotice({ items }: { items: { preparation: string }[] }): ReactNode {
  const { t } = useTranslation();
  const instructions = items.flatMap(({ preparation }) => preparation.split('\n')).filter(Boolean);
  if (instructions.length === 0) return null;

  return (
    <Notice title={t('homeCare.preparation')} message={[...new Set(instructions)].join('\n')} />
  );
}
