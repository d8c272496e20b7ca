import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { z } from 'zod';

/** A box is measured in points from the page's lower left corner. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PdfPage {
  width: number;
  height: number;
  /** Every run of white space is reduced to one space. */
  text: string;
  images: Box[];
  /** Each box encloses a drawn line. */
  strokes: Box[];
}

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type Page = Awaited<ReturnType<PdfDocument['getPage']>>;

export async function readPdf(bytes: Uint8Array): Promise<PdfPage[]> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const numbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);

  return Promise.all(numbers.map(async (number) => readPage(await pdf.getPage(number))));
}

async function readPage(page: Page): Promise<PdfPage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const text = items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
    .join('');

  return { width, height, text: text.replace(/\s+/g, ' '), ...(await graphicsOn(page)) };
}

/** A PDF draws an image into the unit square, so the current transform is the image's box. */
async function graphicsOn(page: Page): Promise<Pick<PdfPage, 'images' | 'strokes'>> {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const images: Box[] = [];
  const strokes: Box[] = [];
  const saved: Box[] = [];
  let box: Box = { x: 0, y: 0, width: 1, height: 1 };

  for (const [index, operation] of fnArray.entries()) {
    if (operation === OPS.save) saved.push(box);
    if (operation === OPS.restore) box = saved.pop() ?? box;
    if (operation === OPS.transform)
      box = transformBox(box, z.array(z.number()).parse(argsArray[index]));
    if (operation === OPS.paintImageXObject) images.push(box);
    if (operation === OPS.constructPath) {
      const [paint, , bounds] = z.array(z.unknown()).parse(argsArray[index]);
      if (paint !== OPS.stroke) continue;

      const [left = 0, bottom = 0, right = 0, top = 0] = z.instanceof(Float32Array).parse(bounds);
      strokes.push(transformBox(box, [right - left, 0, 0, top - bottom, left, bottom]));
    }
  }

  return { images, strokes };
}

function transformBox(box: Box, [scaleX = 1, , , scaleY = 1, x = 0, y = 0]: number[]): Box {
  return {
    x: box.x + x * box.width,
    y: box.y + y * box.height,
    width: box.width * scaleX,
    height: box.height * scaleY,
  };
}
