// A browser downloads a CSV, and makes a PDF in its print dialog.
const TIME_TO_SAVE_MS = 60_000;
const FRAME_ID = 'printed-page';

export function shareCsvBytes(name, bytes) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: `${name}.csv` }).click();
  setTimeout(() => URL.revokeObjectURL(href), TIME_TO_SAVE_MS);
}

/** The frame stays until the next print, since some browsers read it after `print` has returned. */
export async function shareHtmlAsPdf(name, html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: name,
    srcdoc: html,
    sandbox: 'allow-same-origin allow-modals',
    inert: true,
    style: 'position: fixed; width: 0; height: 0; border: 0',
  });
  await new Promise((resolve) => document.body.append(Object.assign(frame, { onload: resolve })));
  frame.contentWindow.print();
}
