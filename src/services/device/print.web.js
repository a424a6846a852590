// In a browser expo-print prints the app's own page, so the HTML gets a hidden frame to print from.
let frame;

/** Opens the browser's print dialog, which offers "Save as PDF". */
export const exportPdf = async (html) => {
  frame?.remove();
  const own = (frame = document.createElement('iframe'));
  own.setAttribute('aria-hidden', 'true');
  own.tabIndex = -1;
  own.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  own.srcdoc = html;
  await new Promise((resolve) => {
    own.onload = resolve;
    document.body.append(own);
  });
  own.contentWindow.addEventListener('afterprint', () => setTimeout(() => own.remove()));
  own.contentWindow.print();
};
