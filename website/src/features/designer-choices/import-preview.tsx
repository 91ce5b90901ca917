import type { Choice } from "@cairnfield/form-engine";
import { Button, Checkbox, Group, List, Radio, Stack, Text } from "@mantine/core";
import { useMemo, useState, type ReactNode } from "react";
import type { ParsedTable } from "~/api/tables";
import { DialogButtons } from "~/components/dialog-buttons";
import { Notice } from "~/components/notice";
import { getChoices } from "~/features/designer-logic/question-lookup";
import { formatCount, formatNumber } from "~/text/quantities";
import { listBrokenReaders, type ChoiceScope } from "./choice-edits";
import { createImportTarget, guessImportSettings, planImport, removeTitleRows } from "./import-choices";
import { guessColumnRoles } from "./import-columns";
import { ImportTable } from "./import-table";
import { formatNames } from "./value-references";

const MAX_LISTED_FAULT_COUNT = 8;

interface ImportPreviewProps {
  scope: ChoiceScope;
  parsedTable: ParsedTable;
  onBack: () => void;
  onImport: (choices: Choice[], importedCount: number) => void;
}

export function ImportPreview({ scope, parsedTable, onBack, onImport }: ImportPreviewProps): ReactNode {
  const target = useMemo(() => createImportTarget(scope), [scope]);
  const headedTable = useMemo(() => removeTitleRows(parsedTable, target), [parsedTable, target]);
  const [settings, setSettings] = useState(() => guessImportSettings(headedTable, target));
  // Without headings there is no title either, so the admin can undo a wrong guess.
  const selectTable = (hasHeader: boolean): ParsedTable => (hasHeader ? headedTable : parsedTable);
  const table = selectTable(settings.hasHeader);
  const { choices, importedCount, faults } = useMemo(
    () => planImport(scope, table, settings),
    [scope, table, settings],
  );
  const brokenReaders = useMemo(() => listBrokenReaders(scope, choices), [scope, choices]);
  const currentCount = getChoices(scope.definition, scope.question).length;
  const [firstRowNumber = 1] = table.rowNumbers;
  const unknownLanguages = settings.roles.flatMap((role) => (role.kind === "ignored" && role.language) || []);

  return (
    <Stack gap="md">
      <Text size="sm" c="dimmed">
        Check what each column holds. Without a stored value, a choice gets one from its label.
        {firstRowNumber > 1 &&
          ` The table starts at row ${formatNumber(firstRowNumber)}, and anything above it is left out.`}
      </Text>
      <ImportTable
        table={table}
        target={target}
        settings={settings}
        onRolesChange={(roles) => setSettings({ ...settings, roles })}
      />
      <Checkbox
        label="The first row holds headings"
        checked={settings.hasHeader}
        onChange={({ currentTarget: { checked } }) =>
          setSettings({
            ...settings,
            hasHeader: checked,
            roles: guessColumnRoles(selectTable(checked).rows, checked, target),
          })
        }
      />
      {currentCount > 0 && (
        <Radio.Group
          label={`The list already has ${formatCount(currentCount, "choice")}`}
          value={settings.mode}
          onChange={(mode) => setSettings({ ...settings, mode: mode === "replace" ? "replace" : "append" })}
        >
          <Group gap="lg" mt={4}>
            <Radio value="append" label="Add to the list" />
            <Radio value="replace" label="Replace the list" />
          </Group>
        </Radio.Group>
      )}
      {unknownLanguages.length > 0 && (
        <Notice tone="info">
          Labels in {formatNames(unknownLanguages)} are left out. To import them, first add the language to
          the survey.
        </Notice>
      )}
      {brokenReaders.length > 0 && (
        <Notice tone="warning">
          Some of the choices that would be removed are used by {formatNames(brokenReaders)}. Check there
          afterwards.
        </Notice>
      )}
      {faults.length > 0 && (
        <Notice tone="error" title="These choices cannot be imported yet">
          <List size="sm" listStyleType="none" p={0} spacing={2} mt={4}>
            {faults.slice(0, MAX_LISTED_FAULT_COUNT).map((fault) => (
              <List.Item key={fault}>{fault}</List.Item>
            ))}
          </List>
          {faults.length > MAX_LISTED_FAULT_COUNT &&
            `And ${formatNumber(faults.length - MAX_LISTED_FAULT_COUNT)} more.`}
        </Notice>
      )}
      <DialogButtons>
        <Button variant="default" onClick={onBack}>
          Back
        </Button>
        <Button disabled={faults.length > 0} onClick={() => onImport(choices, importedCount)}>
          Import {formatCount(importedCount, "choice")}
        </Button>
      </DialogButtons>
    </Stack>
  );
}
