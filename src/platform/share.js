import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4 = { short: 595, long: 842 };

// iOS takes no margins from the page's own style.
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

export async function shareCsvBytes(name, bytes) {
  const file = new File(Paths.cache, `${name}.csv`);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function shareHtmlAsPdf(name, html, landscape) {
  const [width, height] = landscape ? [A4.long, A4.short] : [A4.short, A4.long];
  const printed = await printToFileAsync({ html, width, height, margins: MARGINS });
  const file = new File(Paths.cache, `${name}.pdf`);
  await new File(printed.uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
