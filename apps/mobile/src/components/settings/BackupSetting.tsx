import type { ReactElement } from "react";

import Button from "@/components/Button";
import Card from "@/components/Card";
import ProgressBar from "@/components/ProgressBar";
import Text from "@/components/Text";
import { useBackup } from "@/lib/backup/use-backup";

export default function BackupSetting(): ReactElement {
  const { exportFile, importFile, isExporting, importProgress } = useBackup();
  const isImporting = importProgress !== null;
  return (
    <Card className="gap-2.5 p-4">
      <Text size="small" tone="muted">
        This phone holds the only copy of your past stores and matches. A backup
        has those, your wishlists, streak and settings, and no sign-ins.
        Importing adds to what is here and deletes nothing.
      </Text>
      <Button
        variant="secondary"
        icon="tray-arrow-up"
        label="Export a backup"
        isBusy={isExporting}
        disabled={isImporting}
        onPress={exportFile}
      />
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label="Import a backup"
        isBusy={isImporting}
        disabled={isExporting}
        onPress={importFile}
      />
      {isImporting && (
        <ProgressBar label="Importing the backup" fraction={importProgress} />
      )}
    </Card>
  );
}
