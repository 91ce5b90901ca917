import type { DefinitionIssue, SurveyDefinition } from "@cairnfield/form-engine";
import { Box, Button } from "@mantine/core";
import type { ReactNode } from "react";
import { IoAlertCircleOutline } from "react-icons/io5";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow } from "~/components/panel";
import { getQuestionLabel } from "~/features/designer-logic/question-lookup";
import { FIELD_NAMES } from "./field-names";
import { describeIssue } from "./issue-text";

const MAX_LISTED_ISSUE_COUNT = 100;

interface IssueListProps {
  definition: SurveyDefinition;
  issues: DefinitionIssue[];
  onGoToIssue: (issue: DefinitionIssue) => void;
}

export function IssueList({ definition, issues, onGoToIssue }: IssueListProps): ReactNode {
  return (
    <Panel>
      {issues.slice(0, MAX_LISTED_ISSUE_COUNT).map((issue, index) => {
        const question = definition.questions.find(({ name }) => name === issue.questionName);
        const title = `${question ? getQuestionLabel(definition, question) : "Survey"} · ${FIELD_NAMES[issue.field]}`;
        return (
          <PanelRow
            key={index}
            leading={
              <Box visibleFrom="xs">
                <IconTile icon={IoAlertCircleOutline} tone="error" />
              </Box>
            }
            title={title}
            description={describeIssue(issue, definition)}
          >
            <Button
              variant="default"
              flex="none"
              aria-label={`Fix: ${title}`}
              onClick={() => onGoToIssue(issue)}
            >
              Fix
            </Button>
          </PanelRow>
        );
      })}
    </Panel>
  );
}
