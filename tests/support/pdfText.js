import { readFileSync } from 'node:fs';

const SOURCES = ['index', 'pdfjs'].map((name) => readFileSync(`node_modules/unpdf/dist/${name}.mjs`, 'utf8'));

/** The text of each page of a PDF. unpdf does not load on Node 20, so it runs in a blank browser page. */
export const pdfText = (blankPage, pdf) =>
  blankPage.evaluate(
    async ([sources, base64]) => {
      const [unpdf, pdfjs] = sources.map(
        (code) => import(URL.createObjectURL(new Blob([code], { type: 'text/javascript' }))),
      );
      const { definePDFJSModule, extractText } = await unpdf;
      await definePDFJSModule(() => pdfjs);
      return (await extractText(Uint8Array.from(atob(base64), (sign) => sign.charCodeAt(0)))).text;
    },
    [SOURCES, pdf.toString('base64')],
  );
