import { Button, Switch } from "@mantine/core";
import type { ReactNode } from "react";
import { IoCopyOutline, IoCreateOutline, IoLockClosedOutline, IoTrashOutline } from "react-icons/io5";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow } from "~/components/panel";
import { useSurvey } from "./survey-layout";
import { SurveyMapPanel } from "./survey-map-panel";
import { SurveyTab } from "./survey-tab";
import { useSurveyActions } from "./use-survey-actions";
import { useSurveyUpdate } from "./use-survey-update";

export function SurveySettingsPage(): ReactNode {
  const survey = useSurvey();
  const actions = useSurveyActions(survey);
  const { pendingUpdate, applyUpdate } = useSurveyUpdate();
  const buttonProps = { variant: "default", flex: "none", disabled: actions.isBusy };

  return (
    <SurveyTab>
      <Panel title="Responses" description="These settings apply at once, without publishing.">
        <PanelRow
          leading={<IconTile icon={IoCreateOutline} />}
          title="Allow edits after sending"
          description="Members can correct their own responses in the app. Earlier answers are kept."
        >
          <Switch
            aria-label="Allow edits after sending"
            size="md"
            checked={pendingUpdate?.allowEdit ?? survey.allowEdit}
            onChange={(event) => applyUpdate({ allowEdit: event.target.checked })}
          />
        </PanelRow>
        <PanelRow
          leading={<IconTile icon={IoLockClosedOutline} tone="neutral" />}
          title={survey.isClosed ? "This survey is closed" : "Close this survey"}
          description="A closed survey takes no new responses. Members can still send those that they had started."
        >
          <Button {...buttonProps} onClick={survey.isClosed ? actions.reopen : actions.confirmClose}>
            {survey.isClosed ? "Reopen" : "Close"}
          </Button>
        </PanelRow>
      </Panel>
      <SurveyMapPanel />
      <Panel title="Manage">
        <PanelRow
          leading={<IconTile icon={IoCopyOutline} tone="info" />}
          title="Duplicate this survey"
          description="The copy has the same questions and web map, and no responses."
        >
          <Button {...buttonProps} onClick={actions.duplicate}>
            Duplicate
          </Button>
        </PanelRow>
        <PanelRow
          leading={<IconTile icon={IoTrashOutline} tone="error" />}
          title="Delete this survey"
          description="It can be restored, with its responses, for 30 days."
        >
          <Button {...buttonProps} variant="light" color="error" onClick={actions.confirmDelete}>
            Delete
          </Button>
        </PanelRow>
      </Panel>
    </SurveyTab>
  );
}
