import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

export interface Letter {
  sender: string;
  heading: string;
  /** Hex colour of the letterhead. */
  colour?: string;
  /** A pair is a label with a right-aligned value. */
  rows: (string | [string, string])[];
  pageCount?: number;
  userPassword?: string;
}

const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const MARGIN = 56;

/** Creates an A4 letter with a text layer. */
export async function createLetterPdf(letter: Letter): Promise<Uint8Array> {
  const { sender, heading, colour = '#E8890C', rows, pageCount = 1, userPassword } = letter;
  const pdf = await PDFDocument.create();
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(
    (index) => parseInt(colour.slice(index, index + 2), 16) / 255,
  );
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    page.drawRectangle({
      x: 0,
      y: PAGE_HEIGHT - 110,
      width: PAGE_WIDTH,
      height: 110,
      color: rgb(red, green, blue),
    });
    page.drawText(sender, { x: MARGIN, y: PAGE_HEIGHT - 66, size: 28, font: bold, color: rgb(1, 1, 1) });
    page.drawText(pageIndex === 0 ? heading : `Terms and conditions, page ${pageIndex + 1}`, {
      x: MARGIN,
      y: 660,
      size: 24,
      font: bold,
    });
    if (pageIndex > 0) continue;
    for (const [rowIndex, row] of rows.entries()) {
      const [label, value = ''] = typeof row === 'string' ? [row] : row;
      const y = 600 - rowIndex * 40;
      page.drawText(label, { x: MARGIN, y, size: 15, font: regular });
      if (value === '') continue;
      page.drawText(value, {
        x: PAGE_WIDTH - MARGIN - bold.widthOfTextAtSize(value, 15),
        y,
        size: 15,
        font: bold,
      });
      page.drawRectangle({
        x: MARGIN,
        y: y - 15,
        width: PAGE_WIDTH - 2 * MARGIN,
        height: 0.75,
        color: rgb(0.8, 0.83, 0.87),
      });
    }
  }
  if (userPassword !== undefined) pdf.encrypt({ userPassword, ownerPassword: `owner-${userPassword}` });
  return pdf.save();
}
