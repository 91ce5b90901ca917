import type { Question } from "@cairnfield/form-engine";
import { Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { Notice } from "~/components/notice";
import { ChangeList } from "~/features/publishing/change-list";
import { usePublishingState } from "~/features/publishing/use-publishing-state";
import { formatCount } from "~/text/quantities";
import { describeQuestions } from "./conversion-text";
import type { DraftReplacement } from "./draft-replacement";
import { NameList } from "./name-list";

function NameSection({ verb, questions }: { verb: "removed" | "added"; questions: Question[] }): ReactNode {
  if (questions.length === 0) return null;
  return (
    <Stack gap={6}>
      <Text size="sm" fw={600}>
        {describeQuestions(questions)} {verb}
      </Text>
      <NameList label={`Questions ${verb}`} names={questions.map(({ name }) => name)} />
    </Stack>
  );
}

export function DraftChanges({ replacement }: { replacement: DraftReplacement }): ReactNode {
  const { definition, addedQuestions, removedQuestions, otherChanges } = replacement;
  const { issues } = usePublishingState(definition);
  const isUnchanged = addedQuestions.length + removedQuestions.length + otherChanges.length === 0;
  return (
    <>
      <Text size="sm" c="dimmed">
        {isUnchanged
          ? "The workbook has the same survey as the draft."
          : "Compared with the draft, by question name. Answers that have already arrived are kept."}
      </Text>
      {issues.length > 0 && (
        <Notice tone="warning">
          The new draft has {formatCount(issues.length, "problem")} to fix in the designer before you publish.
        </Notice>
      )}
      <NameSection verb="removed" questions={removedQuestions} />
      <NameSection verb="added" questions={addedQuestions} />
      {otherChanges.length > 0 && (
        <Stack gap={6}>
          <Text size="sm" fw={600}>
            {formatCount(otherChanges.length, "other change")}
          </Text>
          <ChangeList changes={otherChanges} />
        </Stack>
      )}
    </>
  );
}
