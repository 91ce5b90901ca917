import { List, Select, Stack, Tabs, Text, TextInput } from "@mantine/core";
import { useState, type ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import { CopyField } from "~/components/copy-field";
import { getCsvUrl } from "./feed-urls";
import { PROGRAMS, type Program } from "./programs";

interface ProgramAddressProps {
  program: Program;
  feedUrl: string | undefined;
  tableName: string;
}

function ProgramAddress({ program, feedUrl, tableName }: ProgramAddressProps): ReactNode {
  const { name, readsCsv, buildScript } = program;
  const label = `${buildScript ? "Code" : "Address"} for ${name}`;
  if (feedUrl === undefined) {
    return <TextInput label={label} placeholder="Needs the feed address above" disabled />;
  }
  const url = readsCsv ? getCsvUrl(feedUrl, tableName) : feedUrl;
  return <CopyField label={label} value={buildScript?.(url) ?? url} />;
}

interface ConnectionGuideProps {
  tables: Dataset["tables"];
  /** Undefined until a key is created or its address is pasted. */
  feedUrl: string | undefined;
}

export function ConnectionGuide({ tables, feedUrl }: ConnectionGuideProps): ReactNode {
  const [selectedTableName, setSelectedTableName] = useState<string | null>(null);
  const tableName = selectedTableName ?? tables[0]?.name ?? "";
  const tableOptions = tables.map(({ name, label, parentTableName }) => ({
    value: name,
    label: parentTableName === null ? "Responses" : `Repeat: ${label}`,
  }));

  return (
    <Tabs defaultValue={PROGRAMS[0].id} keepMounted={false}>
      <Tabs.List aria-label="Program">
        {PROGRAMS.map(({ id, name }) => (
          <Tabs.Tab key={id} value={id} miw={32} px={{ base: 6, xs: "md" }}>
            {name}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {PROGRAMS.map((program) => (
        <Tabs.Panel key={program.id} value={program.id} pt="md">
          <Stack gap="sm">
            <List type="ordered" size="sm" spacing={6}>
              {program.steps.map((step, index) => (
                <List.Item key={index}>{step}</List.Item>
              ))}
            </List>
            {program.readsCsv && tables.length > 1 && (
              <Select
                label="Table"
                maw={320}
                data={tableOptions}
                value={tableName}
                onChange={setSelectedTableName}
              />
            )}
            <ProgramAddress program={program} feedUrl={feedUrl} tableName={tableName} />
            <Text size="xs" c="dimmed">
              {program.hint}
            </Text>
          </Stack>
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}
