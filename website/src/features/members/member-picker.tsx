import { Checkbox, Input, Paper, ScrollArea, Stack, Text } from "@mantine/core";
import { useState, type ReactNode } from "react";
import type { Member } from "~/api/members";
import { EmailAddress } from "~/components/email-address";
import { formatNumber } from "~/text/quantities";
import { searchMembers } from "./member-rules";
import { MemberSearchField } from "./member-search-field";
import { PageControls, usePaging } from "./paging";

interface MemberPickerProps {
  members: Member[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function MemberPicker({ members, selectedIds, onChange }: MemberPickerProps): ReactNode {
  const selectedIdSet = new Set(selectedIds);
  // Selected members come first. The order is fixed on opening, so that a row stays put when it is ticked.
  const [orderedMembers] = useState(() => [
    ...members.filter(({ id }) => selectedIdSet.has(id)),
    ...members.filter(({ id, status }) => !selectedIdSet.has(id) && status !== "deactivated"),
  ]);
  const [searchText, setSearchText] = useState("");
  const paging = usePaging(searchMembers(orderedMembers, searchText));

  function toggleMember(id: string): void {
    onChange(
      selectedIdSet.has(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id],
    );
  }

  return (
    <div role="group" aria-label="Members">
      <Input.Label labelElement="div">Members · {formatNumber(selectedIds.length)} selected</Input.Label>
      <MemberSearchField
        value={searchText}
        onSearch={(text) => {
          setSearchText(text);
          paging.setStartIndex(0);
        }}
      />
      <Paper withBorder mt="xs">
        <ScrollArea key={paging.startIndex} h={264} type="auto">
          <Stack gap="sm" p="sm">
            {paging.pageItems.map(({ id, displayName, email, status }) => (
              <Checkbox
                key={id}
                label={displayName}
                description={
                  <>
                    <EmailAddress address={email} />
                    {status === "deactivated" && " · Deactivated"}
                  </>
                }
                checked={selectedIdSet.has(id)}
                styles={{ description: { marginTop: 0, overflowWrap: "anywhere" } }}
                onChange={() => toggleMember(id)}
              />
            ))}
            {paging.itemCount === 0 && (
              <Text size="sm" c="dimmed" ta="center" py="xl">
                No members match. Check the spelling, or invite them first.
              </Text>
            )}
          </Stack>
        </ScrollArea>
        <PageControls paging={paging} />
      </Paper>
    </div>
  );
}
