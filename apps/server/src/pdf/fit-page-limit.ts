import type { Content } from 'pdfmake/interfaces.js';
import type { PdfDefinition } from './pdf-definition.ts';

/** Returns the layout of the longest content that meets `pageLimit`, found by binary search. */
export async function fitPageLimit<Layout extends { pageCount: number }>(
  { content, pageLimit }: Pick<PdfDefinition, 'content' | 'pageLimit'>,
  createLayout: (content: Content[]) => Promise<Layout>,
): Promise<Layout> {
  const fullLayout = await createLayout(content);
  if (!pageLimit || fullLayout.pageCount <= pageLimit.maxPageCount) return fullLayout;

  let fittingLayout = await createLayout(pageLimit.shorterContents.at(-1) ?? content);
  const maxPageCount = Math.max(pageLimit.maxPageCount, fittingLayout.pageCount);
  if (fullLayout.pageCount <= maxPageCount) return fullLayout;

  let candidates = pageLimit.shorterContents.slice(0, -1);
  while (candidates.length > 0) {
    const middleIndex = Math.floor(candidates.length / 2);
    const layout = await createLayout(candidates[middleIndex] ?? content);

    if (layout.pageCount <= maxPageCount) {
      fittingLayout = layout;
      candidates = candidates.slice(0, middleIndex);
    } else {
      candidates = candidates.slice(middleIndex + 1);
    }
  }
  return fittingLayout;
}
