import { ActionIcon, Menu } from "@mantine/core";
import type { ReactNode } from "react";
import {
  IoArrowUndoOutline,
  IoCloudUploadOutline,
  IoCopyOutline,
  IoDownloadOutline,
  IoEllipsisHorizontal,
  IoLockClosedOutline,
  IoLockOpenOutline,
  IoTrashOutline,
} from "react-icons/io5";
import type { SurveyOverview } from "~/api/surveys";
import { useSurveyActions } from "./use-survey-actions";

export function SurveyMenu({ survey, variant }: { survey: SurveyOverview; variant?: "default" }): ReactNode {
  const actions = useSurveyActions(survey);
  const items =
    survey.deletedAt === null
      ? [
          { label: "Duplicate", icon: IoCopyOutline, onClick: actions.duplicate },
          { label: "Import next version", icon: IoCloudUploadOutline, onClick: actions.openImport },
          { label: "Download as XLSForm", icon: IoDownloadOutline, onClick: actions.downloadXlsform },
          ...(survey.isClosed ? [{ label: "Reopen", icon: IoLockOpenOutline, onClick: actions.reopen }] : []),
          ...(!survey.isClosed && survey.version !== null
            ? [{ label: "Close", icon: IoLockClosedOutline, onClick: actions.confirmClose }]
            : []),
          { label: "Delete", icon: IoTrashOutline, onClick: actions.confirmDelete, c: "var(--cf-error)" },
        ]
      : [{ label: "Restore", icon: IoArrowUndoOutline, onClick: actions.restore }];

  return (
    <Menu width={220}>
      <Menu.Target>
        <ActionIcon
          variant={variant ?? "subtle"}
          aria-label={`Actions for ${survey.title}`}
          loading={actions.isBusy}
        >
          <IoEllipsisHorizontal size={18} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {items.map(({ label, icon: Icon, ...itemProps }) => (
          <Menu.Item key={label} leftSection={<Icon size={16} aria-hidden />} {...itemProps}>
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
