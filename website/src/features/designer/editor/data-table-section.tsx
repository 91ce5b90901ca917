import type { SurveyDefinition } from "@cairnfield/form-engine";
import { Code, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";
import { IoGridOutline } from "react-icons/io5";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow } from "~/components/panel";
import { formatCount } from "~/text/quantities";
import { EditorSection } from "./editor-parts";

export function DataTableSection({ definition }: { definition: SurveyDefinition }): ReactNode {
  const { dataTables = [] } = definition;
  if (dataTables.length === 0) return null;
  return (
    <EditorSection role="group" aria-label="Data tables">
      <div>
        <Title order={3}>Data tables</Title>
        <Text size="sm" c="dimmed" mt={8}>
          Expressions read these with <Code>pulldata()</Code>. To update one, import the XLSForm again with
          the new CSV file.
        </Text>
      </div>
      <Panel>
        {dataTables.map(({ id, columns, rows }) => (
          <PanelRow
            key={id}
            leading={<IconTile icon={IoGridOutline} />}
            title={<bdi>{id}</bdi>}
            description={
              <>
                {formatCount(rows.length, "row")} · <bdi>{columns.join(", ")}</bdi>
              </>
            }
          />
        ))}
      </Panel>
    </EditorSection>
  );
}
