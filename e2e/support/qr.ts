import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import sharp from 'sharp';

// Like many phones' scanners, it is not allowed to read light on dark.
const decode = (pixels, { width, height }) =>
  jsQR(new Uint8ClampedArray(pixels), width, height, { inversionAttempts: 'dontInvert' })?.data;

/** What a scanner reads from the whole screen. The decoder shares no code with the app. */
export async function scanScreen(page) {
  const image = sharp(await page.screenshot()).ensureAlpha();
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return decode(data, info);
}

/** Runs `press`, and gives the document for which the print dialog was opened. */
export async function catchPrint(page, press) {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) => {
      const replaceDialog = ({ target }) => {
        if (target.contentWindow) target.contentWindow.print = () => resolve(target.srcdoc);
      };
      document.addEventListener('load', replaceDialog, true);
    });
  });
  await press();
  return page.evaluate(() => window.printed);
}

/** Prints a document to PDF in Chromium, then reads the first page's text and scans its picture. */
export async function readOnPaper(context, html) {
  const page = await context.newPage();
  await page.setContent(html);
  const pdf = await page.pdf();
  await page.close();

  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const text = document.getPage(0).getText();
  const picture = await document.getPage(0).render({ scale: 2, render: 'bitmap' });
  const paper = { pdf, pages: document.getPageCount(), text, code: decode(picture.data, picture) };
  document.destroy();
  library.destroy();
  return paper;
}
