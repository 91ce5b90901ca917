import { ActionIcon, Menu } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode, RefObject } from "react";
import { IoCloudUploadOutline, IoDownloadOutline, IoEllipsisHorizontal } from "react-icons/io5";
import { showErrorToast } from "~/components/toasts";
import { useSearchParameter } from "~/components/use-search-parameter";
import { useSurvey } from "~/features/survey/survey-layout";
import { IMPORT_PARAMETER } from "~/features/xlsform/import-path";
import { NextVersionImport } from "~/features/xlsform/next-version-import";
import { useXlsformDownload } from "~/features/xlsform/use-xlsform-download";
import type { DraftSaver } from "../saving/draft-saver";
import { useDesigner, useDesignerStore } from "../state/designer-context";
import { useDraftReview } from "../state/draft-review";

function DraftImport({ onClose }: { onClose: () => void }): ReactNode {
  const { applyEdit } = useDesignerStore().getState();
  const draft = useDesigner((state) => state.definition);
  const { publishedDefinition } = useDraftReview();
  return (
    <NextVersionImport
      draft={draft}
      publishedDefinition={publishedDefinition}
      onReplaceDraft={applyEdit}
      onClose={onClose}
    />
  );
}

interface DesignerMenuProps {
  saver: DraftSaver;
  /** The items of the buttons that a narrow window has no room for. */
  children: ReactNode;
  buttonRef: RefObject<HTMLButtonElement | null>;
}

export function DesignerMenu({ saver, buttonRef, children }: DesignerMenuProps): ReactNode {
  const [importParameter, updateImportParameter] = useSearchParameter(IMPORT_PARAMETER);
  const download = useXlsformDownload(useSurvey().id);
  const saving = useMutation({
    mutationFn: () => saver.saveNow(),
    meta: { showsError: true, keepsQueries: true },
    onSuccess: () => download.mutate(),
    onError: () =>
      showErrorToast("The XLSForm was not downloaded, because your latest changes are not saved yet."),
  });

  function closeImport(): void {
    updateImportParameter(() => undefined, { replace: true });
    buttonRef.current?.focus();
  }

  return (
    <>
      <Menu>
        <Menu.Target>
          <ActionIcon
            ref={buttonRef}
            variant="default"
            aria-label="More actions"
            loading={saving.isPending || download.isPending}
          >
            <IoEllipsisHorizontal size={18} aria-hidden />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          {children}
          <Menu.Item
            leftSection={<IoCloudUploadOutline size={16} aria-hidden />}
            onClick={() => updateImportParameter(() => "", { replace: true })}
          >
            Import XLSForm
          </Menu.Item>
          <Menu.Item
            leftSection={<IoDownloadOutline size={16} aria-hidden />}
            onClick={() => saving.mutate()}
          >
            Download as XLSForm
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {importParameter !== null && <DraftImport onClose={closeImport} />}
    </>
  );
}
