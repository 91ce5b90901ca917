import { Button } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactNode } from "react";
import { IoCreateOutline, IoPeopleOutline, IoTrashOutline } from "react-icons/io5";
import { deleteGroup, type Group } from "~/api/groups";
import type { Member } from "~/api/members";
import { confirmAction } from "~/components/confirmation";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow } from "~/components/panel";
import { RowMenu } from "~/components/row-menu";
import { StateMessage } from "~/components/state-message";
import { showToast } from "~/components/toasts";
import { formatCount, formatNumber } from "~/text/quantities";
import { openGroupDialog } from "./group-form";
import { PageControls, usePaging } from "./paging";

const MAX_LISTED_NAME_COUNT = 4;

/** Such as "6 members · Ana, Ben, Cy, Di and 2 more". */
function describeMembers({ memberIds }: Group, members: Member[]): string {
  const idSet = new Set(memberIds);
  const names = members.filter(({ id }) => idSet.has(id)).map(({ displayName }) => displayName);
  if (names.length === 0) return "No members yet";
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  const suffix = unlistedCount > 0 ? ` and ${formatNumber(unlistedCount)} more` : "";
  return `${formatCount(names.length, "member")} · ${names.slice(0, MAX_LISTED_NAME_COUNT).join(", ")}${suffix}`;
}

function GroupRow({ group, members }: { group: Group; members: Member[] }): ReactNode {
  const deletion = useMutation({
    mutationFn: () => deleteGroup(group.id),
    onSuccess: () => showToast(`“${group.name}” is deleted.`),
  });

  function confirmDeletion(): void {
    confirmAction({
      title: `Delete “${group.name}”?`,
      message:
        "Its members lose the surveys that are shared with them only through this group. Their accounts and responses are kept, and they can still send what they have started. This cannot be undone.",
      confirmLabel: "Delete group",
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <PanelRow
      leading={<IconTile icon={IoPeopleOutline} />}
      title={group.name}
      description={describeMembers(group, members)}
    >
      <RowMenu
        name={group.name}
        actions={[
          {
            label: "Edit name or members",
            icon: IoCreateOutline,
            onSelect: () => openGroupDialog(members, group),
          },
          { label: "Delete", icon: IoTrashOutline, isDestructive: true, onSelect: confirmDeletion },
        ]}
      />
    </PanelRow>
  );
}

export function GroupList({ groups, members }: { groups: Group[]; members: Member[] }): ReactNode {
  const listRef = useRef<HTMLDivElement>(null);
  const paging = usePaging(groups);
  return (
    <div ref={listRef}>
      <Panel>
        {groups.length === 0 && (
          <StateMessage
            icon={IoPeopleOutline}
            title="No groups yet"
            message="Put a crew in a group and share surveys with the group. Whoever joins it gets those surveys too."
          >
            <Button variant="light" onClick={() => openGroupDialog(members)}>
              Create your first group
            </Button>
          </StateMessage>
        )}
        {paging.pageItems.map((group) => (
          <GroupRow key={group.id} group={group} members={members} />
        ))}
        <PageControls paging={paging} listRef={listRef} />
      </Panel>
    </div>
  );
}
