import { useIsMutating, useMutation } from "@tanstack/react-query";
import { create } from "zustand";

import { describeImport } from "@companion/sync/backup/describe-import";
import { backupName, exportBackup } from "@companion/sync/backup/export-backup";
import { importBackup } from "@companion/sync/backup/import-backup";
import { pickFile } from "@/lib/device/pick-file";
import { shareFile } from "@/lib/device/share-file";
import { dismissMessage, showMessage } from "@/lib/messages/messages";
import { useRuntime } from "@/lib/runtime/use-runtime";

/** From 0 to 1 during an import, which goes on if Settings is closed. Else null. */
const useImportProgress = create<number | null>(() => null);

const setProgress = (fraction: number | null): void =>
  useImportProgress.setState(fraction, true);

const EXPORT_KEY = ["export-backup"];

export function useBackup(): {
  exportFile(): void;
  importFile(): void;
  isExporting: boolean;
  importProgress: number | null;
} {
  const { sync, demo } = useRuntime();
  const isDemo = demo !== null;

  const exporting = useMutation({
    mutationKey: EXPORT_KEY,
    mutationFn: () =>
      shareFile({
        name: backupName(sync.now(), isDemo),
        type: "application/octet-stream",
        content: { write: (append) => exportBackup(sync, append, { isDemo }) },
      }),
  });

  const importing = useMutation({
    async mutationFn() {
      const file = await pickFile();
      if (!file) return;
      dismissMessage();
      setProgress(0);
      try {
        const imported = await importBackup(sync, file, {
          isDemo,
          onProgress: setProgress,
        });
        showMessage({ text: describeImport(imported) });
      } finally {
        setProgress(null);
        file.discard();
      }
    },
  });

  return {
    exportFile: exporting.mutate,
    importFile: importing.mutate,
    isExporting: useIsMutating({ mutationKey: EXPORT_KEY }) > 0,
    importProgress: useImportProgress(),
  };
}
