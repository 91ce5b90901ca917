import { Button, Group, Menu, Text } from "@mantine/core";
import { useMediaQuery } from "@mantine/hooks";
import { useRef, useState, type ReactNode } from "react";
import { IoAlertCircle, IoArrowUpCircleOutline, IoLanguageOutline, IoTimeOutline } from "react-icons/io5";
import { useSearchParameter } from "~/components/use-search-parameter";
import { getSurveyStatus, StatusPill } from "~/features/survey/survey-appearance";
import { SurveyHeader } from "~/features/survey/survey-header";
import { useSurvey } from "~/features/survey/survey-layout";
import { TRANSLATE_PARAMETER } from "~/features/translations/translation-path";
import { formatCount } from "~/text/quantities";
import type { DraftSaver } from "../saving/draft-saver";
import { SaveStatus } from "../saving/save-status";
import { useDesigner } from "../state/designer-context";
import { useDraftReview } from "../state/draft-review";
import { DesignerDialog, type DialogName } from "./designer-dialog";
import { DesignerMenu } from "./designer-menu";
import { HistoryButtons } from "./history-buttons";

const DIALOG_BUTTONS = [
  { name: "languages", label: "Languages", icon: IoLanguageOutline },
  { name: "versions", label: "Versions", icon: IoTimeOutline },
] as const;

function DraftStatus({ onShowIssues }: { onShowIssues: () => void }): ReactNode {
  const survey = useSurvey();
  const { definition, changeCount, issueCount } = useDraftReview();
  const publishedText =
    changeCount > 0
      ? `${formatCount(changeCount, "change")} since version ${survey.version ?? 0}`
      : `Version ${survey.version ?? 0}`;
  return (
    <>
      <StatusPill status={changeCount > 0 ? "draft" : getSurveyStatus(survey)} />
      {/* Both together would wrap the header, and move the panes while an expression is being typed. */}
      {issueCount > 0 && definition.questions.length > 0 ? (
        <Button
          variant="light"
          color="error"
          size="compact-xs"
          h={24}
          radius="xl"
          leftSection={<IoAlertCircle size={14} aria-hidden />}
          onClick={onShowIssues}
        >
          {formatCount(issueCount, "problem")}
        </Button>
      ) : (
        <Text size="sm" c="dimmed">
          {survey.version === null ? "Not published yet" : publishedText}
        </Text>
      )}
    </>
  );
}

export function DesignerHeader({ saver }: { saver: DraftSaver }): ReactNode {
  const { version } = useSurvey();
  const title = useDesigner((state) => state.definition.title);
  const [linkedLanguage, updateLinkedLanguage] = useSearchParameter(TRANSLATE_PARAMETER);
  const [dialog, setDialog] = useState<{ name: DialogName; opener: Element | null } | undefined>(
    linkedLanguage === null ? undefined : { name: "languages", opener: null },
  );
  const isNarrow = useMediaQuery("(width < 48em)", false, { getInitialValueInEffect: false });
  const menuButtonRef = useRef<HTMLButtonElement>(null);
  const publishLabel = `Publish version ${(version ?? 0) + 1}`;

  function openDialog(name: DialogName, opener = document.activeElement): void {
    setDialog({ name, opener });
  }

  // A dialog that is unmounted, instead of closed, does not return the focus itself.
  function closeDialog(): void {
    setDialog(undefined);
    if (linkedLanguage !== null) updateLinkedLanguage(() => undefined, { replace: true });
    if (dialog?.opener instanceof HTMLElement) dialog.opener.focus();
  }

  const actions = (
    <>
      <SaveStatus saver={saver} />
      <HistoryButtons />
      {!isNarrow &&
        DIALOG_BUTTONS.map(({ name, label, icon: Icon }) => (
          <Button
            key={name}
            variant="default"
            px="sm"
            leftSection={<Icon size={16} aria-hidden />}
            onClick={() => openDialog(name)}
          >
            {label}
          </Button>
        ))}
      <Group gap={isNarrow ? 4 : "xs"} wrap="nowrap">
        <Button
          px={isNarrow ? 7 : "sm"}
          aria-label={publishLabel}
          leftSection={!isNarrow && <IoArrowUpCircleOutline size={18} aria-hidden />}
          onClick={() => openDialog("publish")}
        >
          {isNarrow ? "Publish" : publishLabel}
        </Button>
        <DesignerMenu saver={saver} buttonRef={menuButtonRef}>
          {isNarrow &&
            DIALOG_BUTTONS.map(({ name, label, icon: Icon }) => (
              <Menu.Item
                key={name}
                leftSection={<Icon size={16} aria-hidden />}
                onClick={() => openDialog(name, menuButtonRef.current)}
              >
                {label}
              </Menu.Item>
            ))}
        </DesignerMenu>
      </Group>
    </>
  );

  return (
    <>
      <SurveyHeader
        title={title}
        status={<DraftStatus onShowIssues={() => openDialog("publish")} />}
        actions={actions}
      />
      {dialog && <DesignerDialog name={dialog.name} saver={saver} onClose={closeDialog} />}
    </>
  );
}
