import type { SurveyDefinition } from "@cairnfield/form-engine";
import { Group, Stack, Tabs, Text, Title } from "@mantine/core";
import { useMemo, type ReactNode } from "react";
import { IoAlertCircle, IoCheckmarkCircle, IoLanguageOutline, IoWarning } from "react-icons/io5";
import type { XlsformConversion } from "~/api/xlsforms";
import { Pill } from "~/components/pill";
import { getEnglishLanguageName } from "~/text/language-names";
import { formatCount } from "~/text/quantities";
import { describeContents } from "./conversion-text";
import { MemoizedIssueList } from "./issue-list";
import { NameList } from "./name-list";
import classes from "./xlsform.module.css";

function Summary({ definition, hasErrors }: { definition: SurveyDefinition; hasErrors: boolean }): ReactNode {
  return (
    <div role="status">
      <Group gap="xs">
        <Title order={3} fz="lg" fw={700} miw={0}>
          <bdi>{definition.title}</bdi>
        </Title>
        {hasErrors ? (
          <Pill tone="error" icon={IoAlertCircle}>
            Has errors
          </Pill>
        ) : (
          <Pill tone="success" icon={IoCheckmarkCircle}>
            Ready to import
          </Pill>
        )}
      </Group>
      <Text size="sm" mt={2}>
        {describeContents(definition)}
      </Text>
      <Group gap="2px 14px" mt={4} c="dimmed" fz="sm">
        {definition.languages.map((language) => (
          <Group key={language} gap={4} wrap="nowrap">
            <IoLanguageOutline aria-hidden />
            <bdi>{getEnglishLanguageName(language)}</bdi>
          </Group>
        ))}
      </Group>
    </div>
  );
}

interface ConversionReviewProps {
  conversion: XlsformConversion;
  /** What the import changes in an existing draft. */
  draftChanges?: ReactNode;
}

export function ConversionReview({ conversion, draftChanges }: ConversionReviewProps): ReactNode {
  const { definition, issues, omittedQuestionNames } = conversion;
  const errors = useMemo(() => issues.filter(({ severity }) => severity === "error"), [issues]);
  const warnings = useMemo(() => issues.filter(({ severity }) => severity === "warning"), [issues]);

  const tabs = [
    errors.length > 0 && {
      label: formatCount(errors.length, "error"),
      icon: <IoAlertCircle size={16} color="var(--cf-error)" aria-hidden />,
      content: (
        <>
          <Text size="sm" c="dimmed">
            These change the data that the survey collects. Correct them in the workbook and choose it again.
          </Text>
          <MemoizedIssueList label="Errors" issues={errors} />
          {omittedQuestionNames.length > 0 && (
            <>
              <Text size="sm" fw={600}>
                {formatCount(omittedQuestionNames.length, "question")} would be left out
              </Text>
              <NameList label="Questions left out" names={omittedQuestionNames} />
            </>
          )}
        </>
      ),
    },
    draftChanges !== undefined && { label: "Changes", icon: undefined, content: draftChanges },
    warnings.length > 0 && {
      label: formatCount(warnings.length, "warning"),
      icon: <IoWarning size={16} color="var(--cf-warning)" aria-hidden />,
      content: (
        <>
          <Text size="sm" c="dimmed">
            These do not change the data that the survey collects.
          </Text>
          <MemoizedIssueList label="Warnings" issues={warnings} />
        </>
      ),
    },
  ].filter((tab) => tab !== false);

  return (
    <>
      <Summary definition={definition} hasErrors={errors.length > 0} />
      {tabs.length > 0 && (
        <Tabs defaultValue="0" keepMounted={false}>
          <Tabs.List aria-label="Results">
            {tabs.map(({ label, icon }, index) => (
              <Tabs.Tab
                key={label}
                value={String(index)}
                leftSection={icon}
                classNames={{ tabSection: classes.tabIcon }}
                px={{ base: 10, xs: "md" }}
                fw={500}
              >
                {label}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          {tabs.map(({ label, content }, index) => (
            <Tabs.Panel key={label} value={String(index)} pt="sm" tabIndex={0}>
              <Stack gap="sm">{content}</Stack>
            </Tabs.Panel>
          ))}
        </Tabs>
      )}
    </>
  );
}
