import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshMasterLists } from '../../../api/masterLists';
import { refreshReads } from '../../../api/queries';
import { pickSpreadsheet, uploadFile } from '../../../api/upload';
import { flashError } from '../../../components/Flashes';

const PREVIEW = { dryRun: true, previewRows: 20 };

function refreshAll() {
  refreshReads();
  refreshMasterLists();
}

/** One file's way in: chosen, checked by a dry run, then imported. */
export function useImport(kind) {
  const [sent, setSent] = useState(0);
  function send(file, params) {
    setSent(0);
    return uploadFile(`/imports/${kind.name}`, file, { params, onProgress: setSent });
  }
  const checking = useMutation({ mutationFn: (file) => send(file, PREVIEW), gcTime: 0 });
  const saving = useMutation({ mutationFn: (file) => send(file), onSuccess: refreshAll, gcTime: 0 });
  const file = checking.variables;
  const error = saving.error ?? checking.error;
  const isRefused = error?.status < 500;

  async function choose() {
    const chosen = await pickSpreadsheet().catch(flashError);
    if (!chosen) return;
    saving.reset();
    checking.mutate(chosen);
  }

  return {
    file,
    sent,
    // A file that was refused has nothing left to confirm; one whose reply was lost can be sent again.
    preview: isRefused ? undefined : checking.data,
    result: saving.data,
    error,
    isRefused,
    isChecking: checking.isPending,
    isSaving: saving.isPending,
    choose,
    checkAgain: () => checking.mutate(file),
    save: () => saving.mutate(file),
  };
}
