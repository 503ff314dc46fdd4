import { useMutation } from '@tanstack/react-query';
import { download } from '../../api/files';
import { useCompany } from '../../hooks/useCompany';
import { shareCsvBytes, shareHtmlAsPdf } from '../../platform/share';
import { Button, OnlineButton } from '../Button';
import { flashError } from '../Flashes';
import { printedPage } from './printedPage';

function useSharing(share) {
  const { mutate, isPending } = useMutation({ mutationFn: share, onError: flashError });
  return { onPress: mutate, busy: isPending };
}

/** Shares the server's file at `path` as `<name>.csv`. */
export function CsvButton({ name, path, params, ...props }) {
  const sharing = useSharing(async () => shareCsvBytes(name, await download(path, params)));
  return <OnlineButton label="Share CSV" offlineLabel="Connect for CSV" {...sharing} {...props} />;
}

/**
 * Shares as `<name>.pdf` the `{title, facts, sections, landscape}` that `page()` gives or resolves to. A page that needs
 * nothing more from the server says `worksOffline`.
 */
export function PdfButton({ name, page, worksOffline, ...props }) {
  const company = useCompany();
  const sharing = useSharing(async () => {
    const content = await page();
    await shareHtmlAsPdf(name, printedPage({ company, ...content }), content.landscape);
  });
  const button = { label: 'Share PDF', ...sharing, ...props };
  return worksOffline ? <Button {...button} /> : <OnlineButton offlineLabel="Connect for PDF" {...button} />;
}
