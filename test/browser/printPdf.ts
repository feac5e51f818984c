import { extractText, getDocumentProxy } from 'unpdf';

/** Prints `html` with Chromium, and reads back the width in points and the text of each page. */
export async function printPdf(page, html, { scale = 1, path = undefined } = {}) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const bytes = await printPage.pdf({ preferCSSPageSize: true, scale, path });
  await printPage.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf);
  const widthPt = Math.round((await pdf.getPage(1)).view[2]);
  return { widthPt, pageTexts: text.map((pageText) => pageText.replace(/\s+/g, ' ')) };
}
