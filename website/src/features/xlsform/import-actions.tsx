import { Button } from "@mantine/core";
import type { ReactNode } from "react";
import type { XlsformConversion } from "~/api/xlsforms";
import { getImportOffer } from "./conversion-text";
import classes from "./xlsform.module.css";

interface ImportActionsProps {
  /** Undefined until the files have been converted. */
  conversion: XlsformConversion | undefined;
  isImporting: boolean;
  onImport: () => void;
  onChooseFiles: () => void;
  onCancel: () => void;
}

/** With errors the main action is to correct them, and importing the rest is a separate choice. */
export function ImportActions(props: ImportActionsProps): ReactNode {
  const { conversion, isImporting, onImport } = props;
  const offer = conversion && getImportOffer(conversion);
  return (
    <div className={classes.actions}>
      <Button
        variant="default"
        visibleFrom={offer?.kind === "partial" ? "sm" : undefined}
        disabled={isImporting}
        onClick={props.onCancel}
      >
        Cancel
      </Button>
      {offer?.kind === "partial" && (
        <Button variant="default" loading={isImporting} onClick={onImport}>
          {offer.label}
        </Button>
      )}
      {conversion && offer?.kind !== "complete" ? (
        <Button key="correct" disabled={isImporting} onClick={props.onChooseFiles}>
          {conversion.missingFileNames.length > 0 ? "Add missing files" : "Replace workbook"}
        </Button>
      ) : (
        <Button key="import" disabled={!conversion} loading={isImporting} onClick={onImport}>
          Import
        </Button>
      )}
    </div>
  );
}
