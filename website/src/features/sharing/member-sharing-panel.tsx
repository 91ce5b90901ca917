import { CloseButton, Select, Switch } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoBusinessOutline, IoPeopleOutline, IoPersonAddOutline } from "react-icons/io5";
import type { Schemas } from "~/api/client";
import { groupListQuery } from "~/api/groups";
import { memberListQuery } from "~/api/members";
import { getSharingQuery } from "~/api/surveys";
import { EmailAddress } from "~/components/email-address";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow, PanelSection } from "~/components/panel";
import { QueryState } from "~/components/query-state";
import { UserAvatar } from "~/components/user-avatar";
import { useCurrentUser } from "~/features/auth/session-gate";
import { useSurvey } from "~/features/survey/survey-layout";
import { useSurveyUpdate } from "~/features/survey/use-survey-update";
import { formatCount } from "~/text/quantities";

const MAX_OFFERED_OPTION_COUNT = 50;
const STATUS_SUFFIXES = { active: "", invited: " · Invited", deactivated: " · Deactivated" };

interface SharingEditorProps {
  storedSharing: Schemas["Sharing"];
  members: Schemas["Member"][];
  groups: Schemas["Group"][];
}

function SharingEditor({ storedSharing, members, groups }: SharingEditorProps): ReactNode {
  const { orgName } = useCurrentUser();
  const { pendingUpdate, applyUpdate } = useSurveyUpdate();
  const sharing = pendingUpdate?.sharing ?? storedSharing;
  const sharedIds = new Set([...sharing.userIds, ...sharing.groupIds]);
  const availableMembers = members.filter(({ status }) => status !== "deactivated");
  const options = [
    {
      group: "Groups",
      items: groups
        .filter(({ id }) => !sharedIds.has(id))
        .map(({ id, name }) => ({ value: id, label: name })),
    },
    {
      group: "Members",
      items: availableMembers
        .filter(({ id }) => !sharedIds.has(id))
        .map(({ id, displayName, email }) => ({ value: id, label: `${displayName} (${email})` })),
    },
  ];

  function addRecipient(id: string | null): void {
    if (id === null) return;
    const field = groups.some((group) => group.id === id) ? "groupIds" : "userIds";
    applyUpdate({ sharing: { ...sharing, [field]: [...sharing[field], id] } });
  }

  function renderRemoveButton(field: "userIds" | "groupIds", id: string, name: string): ReactNode {
    const remainingIds = sharing[field].filter((otherId) => otherId !== id);
    return (
      <CloseButton
        size={36}
        iconSize={20}
        aria-label={`Stop sharing with ${name}`}
        onClick={() => applyUpdate({ sharing: { ...sharing, [field]: remainingIds } })}
      />
    );
  }

  return (
    <>
      <PanelSection>
        <Select
          // A new instance has no search text.
          key={sharedIds.size}
          aria-label="Add a member or group"
          placeholder="Add a member or group"
          leftSection={<IoPersonAddOutline size={16} aria-hidden />}
          nothingFoundMessage="Nobody else to add. Invite people under Members."
          searchable
          selectFirstOptionOnChange
          limit={MAX_OFFERED_OPTION_COUNT}
          data={options}
          value={null}
          onChange={addRecipient}
        />
      </PanelSection>
      {groups
        .filter(({ id }) => sharedIds.has(id))
        .map(({ id, name, memberIds }) => (
          <PanelRow
            key={id}
            leading={<IconTile icon={IoPeopleOutline} tone="neutral" size={32} isRound />}
            title={name}
            description={`Group · ${formatCount(memberIds.length, "member")}`}
          >
            {renderRemoveButton("groupIds", id, name)}
          </PanelRow>
        ))}
      {members
        .filter(({ id }) => sharedIds.has(id))
        .map(({ id, displayName, email, status }) => (
          <PanelRow
            key={id}
            leading={<UserAvatar name={displayName} />}
            title={displayName}
            description={
              <>
                <EmailAddress address={email} />
                {STATUS_SUFFIXES[status]}
              </>
            }
          >
            {renderRemoveButton("userIds", id, displayName)}
          </PanelRow>
        ))}
      <PanelRow
        leading={<IconTile icon={IoBusinessOutline} tone="neutral" size={32} isRound />}
        title={`Everyone in ${orgName}`}
        description={`${formatCount(availableMembers.length, "member")}, and anyone who joins later`}
      >
        <Switch
          aria-label={`Share with everyone in ${orgName}`}
          size="md"
          checked={sharing.isOrganizationWide}
          onChange={(event) =>
            applyUpdate({ sharing: { ...sharing, isOrganizationWide: event.target.checked } })
          }
        />
      </PanelRow>
    </>
  );
}

export function MemberSharingPanel(): ReactNode {
  const sharingQuery = useQuery(getSharingQuery(useSurvey().id));
  const membersQuery = useQuery(memberListQuery);
  const groupsQuery = useQuery(groupListQuery);
  return (
    <Panel
      title="Members and groups"
      description="They see this survey in the app and can fill it in offline. Administrators always see it."
    >
      <QueryState query={sharingQuery}>
        {(sharing) => (
          <QueryState query={membersQuery}>
            {(members) => (
              <QueryState query={groupsQuery}>
                {(groups) => <SharingEditor storedSharing={sharing} members={members} groups={groups} />}
              </QueryState>
            )}
          </QueryState>
        )}
      </QueryState>
    </Panel>
  );
}
