import { Button, Menu, Text } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { IoChevronDown, IoDownloadOutline, IoTimeOutline } from "react-icons/io5";
import type { Dataset, ResponseFilter } from "~/api/datasets";
import type { ExportFormat } from "~/api/exports";
import { TALL_DROPDOWN_MIDDLEWARES } from "~/components/dropdown-middlewares";
import { useSurvey } from "~/features/survey/survey-layout";
import { formatCount } from "~/text/quantities";
import { openExportDialog } from "./export-dialog";
import { FORMAT_DESCRIPTIONS, GIS_FORMATS, TABLE_FORMATS } from "./export-formats";
import classes from "./exports.module.css";
import { openRecentExportsDialog } from "./recent-exports-dialog";

interface ExportMenuProps {
  dataset: Dataset;
  filter: ResponseFilter;
  /** Undefined while it is being counted. */
  matchingCount: number | undefined;
}

function describeScope({ filter, matchingCount }: Omit<ExportMenuProps, "dataset">): string {
  if (filter.responseIds) return formatCount(filter.responseIds.length, "selected response");
  const isFiltered = Object.values<unknown>(filter).some((value) => value !== undefined);
  if (matchingCount === undefined) return isFiltered ? "matching responses" : "all responses";
  return formatCount(matchingCount, isFiltered ? "matching response" : "response");
}

export function ExportMenu({ dataset, filter, matchingCount }: ExportMenuProps): ReactNode {
  const { id: surveyId } = useSurvey();
  const [includesAttachments, setIncludesAttachments] = useState(false);
  const scopeText = `Export ${describeScope({ filter, matchingCount })}`;

  function renderFormat(format: ExportFormat): ReactNode {
    const { name, extension, icon: Icon } = FORMAT_DESCRIPTIONS[format];
    const request = { format, filter, includesAttachments };
    return (
      <Menu.Item
        key={format}
        leftSection={<Icon size={16} aria-hidden />}
        rightSection={
          <Text size="xs" c="dimmed" aria-hidden>
            {extension}
          </Text>
        }
        onClick={() => openExportDialog({ surveyId, dataset, request, scopeText })}
      >
        {name}
      </Menu.Item>
    );
  }

  return (
    <Menu width={256} middlewares={TALL_DROPDOWN_MIDDLEWARES}>
      <Menu.Target>
        <Button
          flex="none"
          leftSection={<IoDownloadOutline size={16} aria-hidden />}
          rightSection={<IoChevronDown size={14} aria-hidden />}
        >
          Export
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{scopeText}</Menu.Label>
        {TABLE_FORMATS.map(renderFormat)}
        <Menu.Divider />
        {GIS_FORMATS.map(renderFormat)}
        <Menu.Divider />
        <Menu.CheckboxItem
          classNames={{ itemIndicator: classes.checkbox }}
          checked={includesAttachments}
          onChange={setIncludesAttachments}
        >
          Include attachments
        </Menu.CheckboxItem>
        <Menu.Item
          leftSection={<IoTimeOutline size={16} aria-hidden />}
          onClick={() => openRecentExportsDialog(surveyId)}
        >
          Recent exports
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
