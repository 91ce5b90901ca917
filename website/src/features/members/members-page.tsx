import { Button, Tabs } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoAdd, IoPersonAddOutline } from "react-icons/io5";
import { useSearchParams } from "react-router";
import { groupListQuery, type Group } from "~/api/groups";
import { memberListQuery, type Member } from "~/api/members";
import { openDialog } from "~/components/form-dialog";
import { Page } from "~/components/page";
import { QueryState } from "~/components/query-state";
import { formatCount } from "~/text/quantities";
import { openGroupDialog } from "./group-form";
import { GroupList } from "./group-list";
import { InvitationForm } from "./invitation-form";
import { MemberList } from "./member-list";
import classes from "./members-page.module.css";

function openInvitationDialog(): void {
  openDialog("Invite a member", <InvitationForm />);
}

function MemberTabs({ members, groups }: { members: Member[]; groups: Group[] }): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  return (
    <Tabs
      value={searchParams.get("tab") === "groups" ? "groups" : "members"}
      classNames={classes}
      keepMounted={false}
      onChange={(tab) => setSearchParams(tab === "groups" ? { tab } : {}, { replace: true })}
    >
      <Tabs.List>
        <Tabs.Tab value="members">Members</Tabs.Tab>
        <Tabs.Tab value="groups">Groups</Tabs.Tab>
      </Tabs.List>
      <Tabs.Panel value="members">
        <MemberList members={members} groups={groups} onInvite={openInvitationDialog} />
      </Tabs.Panel>
      <Tabs.Panel value="groups">
        <GroupList groups={groups} members={members} />
      </Tabs.Panel>
    </Tabs>
  );
}

export function MembersPage(): ReactNode {
  const memberQuery = useQuery(memberListQuery);
  const groupQuery = useQuery(groupListQuery);
  const loadedMembers = memberQuery.data;

  return (
    <Page
      title="Members"
      description={
        loadedMembers &&
        groupQuery.data &&
        `${formatCount(loadedMembers.length, "member")} and ${formatCount(groupQuery.data.length, "group")}`
      }
      actions={
        loadedMembers && (
          <>
            <Button
              variant="default"
              leftSection={<IoAdd size={18} aria-hidden />}
              onClick={() => openGroupDialog(loadedMembers)}
            >
              New group
            </Button>
            <Button leftSection={<IoPersonAddOutline size={16} aria-hidden />} onClick={openInvitationDialog}>
              Invite member
            </Button>
          </>
        )
      }
    >
      <QueryState query={memberQuery}>
        {(members) => (
          <QueryState query={groupQuery}>
            {(groups) => <MemberTabs members={members} groups={groups} />}
          </QueryState>
        )}
      </QueryState>
    </Page>
  );
}
