import { inflateSync } from 'node:zlib';

function readObject(source: string, objectNumber: string) {
  const start = source.indexOf(`\n${objectNumber} 0 obj`);
  return source.slice(start, source.indexOf('\nendobj', start));
}

function readStream(source: string, objectNumber: string) {
  const [, data] = /stream\n(.*)\nendstream/s.exec(readObject(source, objectNumber));
  return inflateSync(Buffer.from(data, 'latin1')).toString();
}

function parseHexWords(hex: string) {
  return (hex.match(/[\da-f]{4}/g) ?? []).map((word) => parseInt(word, 16));
}

/** Returns the text of each glyph of the font `fontName`, by glyph index. */
function readGlyphTexts(source: string, fontName: string) {
  const [, fontNumber] = new RegExp(`/${fontName} (\\d+) 0 R`).exec(source);
  const [, mapNumber] = /\/ToUnicode (\d+)/.exec(readObject(source, fontNumber));
  const ranges = readStream(source, mapNumber)
    .match(/\[.*\]/g)
    .join('');

  return ranges.match(/<.*?>/g).map((hex) => String.fromCharCode(...parseHexWords(hex)));
}

/** Returns the text of each page of a file that `renderPdf` wrote, with single spaces. */
export function readPdfPages(pdf: Buffer) {
  const source = pdf.toString('latin1');

  return [...source.matchAll(/\/Contents (\d+) 0 R/g)].map(([, contentNumber]) => {
    const words = [...readStream(source, contentNumber).matchAll(/\/(F\d+) \S+ Tf\n(.*) TJ/g)].map(
      ([, fontName, operand]) => {
        const glyphTexts = readGlyphTexts(source, fontName);
        const glyphIndexes = operand.match(/<.*?>/g).flatMap(parseHexWords);
        return glyphIndexes.map((index) => glyphTexts[index]).join('');
      },
    );
    return words.join(' ').replace(/\s+/g, ' ');
  });
}
