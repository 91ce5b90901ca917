import { Select, Table, Text } from "@mantine/core";
import type { ReactNode } from "react";
import type { ParsedTable } from "~/api/tables";
import { getEnglishLanguageName } from "~/text/language-names";
import { formatCount } from "~/text/quantities";
import type { ImportSettings } from "./import-choices";
import { assignColumnRole, createPropertyRole, getRoleKey } from "./import-columns";
import type { ColumnRole, ImportTarget } from "./import-columns";

const PREVIEW_ROW_COUNT = 6;

function describeRole(role: ColumnRole): string {
  switch (role.kind) {
    case "value":
      return "Stored value";
    case "label":
      return `Label in ${getEnglishLanguageName(role.language)}`;
    case "property":
      return `Filter column: ${role.name}`;
    case "ignored":
      return "Do not import";
  }
}

function indexRoleOptions(
  heading: string | undefined,
  index: number,
  target: ImportTarget,
): Map<string, ColumnRole> {
  const roles: ColumnRole[] = [
    ...target.languages.map((language): ColumnRole => ({ kind: "label", language })),
    { kind: "value" },
    createPropertyRole(heading, index, target),
    ...target.columns.map((name): ColumnRole => ({ kind: "property", name })),
    { kind: "ignored" },
  ];
  return new Map(roles.map((role) => [getRoleKey(role), role]));
}

interface ImportTableProps {
  table: ParsedTable;
  target: ImportTarget;
  settings: ImportSettings;
  onRolesChange: (roles: ColumnRole[]) => void;
}

/** The first rows, under a select for each column's role. */
export function ImportTable({ table, target, settings, onRolesChange }: ImportTableProps): ReactNode {
  const { hasHeader, roles } = settings;
  const headings = hasHeader ? table.rows[0] : undefined;
  const startIndex = hasHeader ? 1 : 0;
  const rows = table.rows.slice(startIndex, startIndex + PREVIEW_ROW_COUNT);
  const otherRowCount = table.rows.length - startIndex - rows.length;

  return (
    <div>
      <Table.ScrollContainer
        type="native"
        minWidth={roles.length * 190}
        bd="1px solid var(--cf-border)"
        bdrs="md"
      >
        <Table layout="fixed" aria-label="Preview" borderColor="var(--cf-border)">
          <Table.Thead>
            <Table.Tr>
              {roles.map((role, index) => {
                const rolesByKey = indexRoleOptions(headings?.[index], index, target).set(
                  getRoleKey(role),
                  role,
                );
                return (
                  <Table.Th key={index} pb="xs" style={{ verticalAlign: "bottom" }}>
                    <Select
                      size="xs"
                      label={headings?.[index] || `Column ${index + 1}`}
                      comboboxProps={{ keepMounted: false }}
                      data={Array.from(rolesByKey, ([value, option]) => ({
                        value,
                        label: describeRole(option),
                      }))}
                      value={getRoleKey(role)}
                      onChange={(key) =>
                        onRolesChange(assignColumnRole(roles, index, rolesByKey.get(key ?? "") ?? role))
                      }
                    />
                  </Table.Th>
                );
              })}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.map((row, rowIndex) => (
              <Table.Tr key={rowIndex}>
                {roles.map(({ kind }, index) => (
                  <Table.Td key={index}>
                    <Text inherit truncate {...(kind === "ignored" && { c: "dimmed", td: "line-through" })}>
                      {row[index]}
                    </Text>
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
      {otherRowCount > 0 && (
        <Text size="xs" c="dimmed" mt={6}>
          And {formatCount(otherRowCount, "more row")}.
        </Text>
      )}
    </div>
  );
}
