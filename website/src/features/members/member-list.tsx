import { Button, Group as Row, Select } from "@mantine/core";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { IoPeopleOutline, IoSearchOutline } from "react-icons/io5";
import type { Group } from "~/api/groups";
import type { Member } from "~/api/members";
import { Panel, PanelSection } from "~/components/panel";
import { StateMessage } from "~/components/state-message";
import { findLastAdminId, indexGroupNamesByMemberId, searchMembers } from "./member-rules";
import { MemberSearchField } from "./member-search-field";
import { MemberTable } from "./member-table";
import { PageControls, usePaging } from "./paging";

const ANY = "any";
const EMPTY_FILTER = { searchText: "", role: ANY, status: ANY };
const ROLE_OPTIONS = [
  { value: ANY, label: "Any role" },
  { value: "admin", label: "Administrators" },
  { value: "member", label: "Members" },
];
const STATUS_OPTIONS = [
  { value: ANY, label: "Any status" },
  { value: "active", label: "Active" },
  { value: "invited", label: "Invited" },
  { value: "deactivated", label: "Deactivated" },
];

interface MemberListProps {
  members: Member[];
  groups: Group[];
  onInvite: () => void;
}

export function MemberList({ members, groups, onInvite }: MemberListProps): ReactNode {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const groupNamesByMemberId = useMemo(() => indexGroupNamesByMemberId(groups), [groups]);
  const matches = searchMembers(members, filter.searchText)
    .filter(({ role }) => filter.role === ANY || role === filter.role)
    .filter(({ status }) => filter.status === ANY || status === filter.status);
  const listRef = useRef<HTMLDivElement>(null);
  const paging = usePaging(matches);

  function updateFilter(update: Partial<typeof EMPTY_FILTER>): void {
    setFilter({ ...filter, ...update });
    paging.setStartIndex(0);
  }

  return (
    <div ref={listRef}>
      <Panel>
        <PanelSection>
          <Row gap="xs">
            <MemberSearchField
              value={filter.searchText}
              w={{ base: "100%", sm: 280 }}
              mr="auto"
              onSearch={(searchText) => updateFilter({ searchText })}
            />
            <Select
              aria-label="Filter by role"
              data={ROLE_OPTIONS}
              value={filter.role}
              flex={{ base: 1, sm: "0 0 10rem" }}
              onChange={(role) => updateFilter({ role: role ?? ANY })}
            />
            <Select
              aria-label="Filter by status"
              data={STATUS_OPTIONS}
              value={filter.status}
              flex={{ base: 1, sm: "0 0 10rem" }}
              onChange={(status) => updateFilter({ status: status ?? ANY })}
            />
          </Row>
        </PanelSection>
        {matches.length === 0 ? (
          <StateMessage
            icon={IoSearchOutline}
            tone="neutral"
            title="No members match"
            message="Check the spelling, or search by e-mail address."
          >
            <Button variant="light" onClick={() => updateFilter(EMPTY_FILTER)}>
              Show everyone
            </Button>
          </StateMessage>
        ) : (
          <MemberTable
            members={paging.pageItems}
            groupNamesByMemberId={groupNamesByMemberId}
            lastAdminId={findLastAdminId(members)}
          />
        )}
        {members.length === 1 && matches.length === 1 && (
          <StateMessage
            icon={IoPeopleOutline}
            title="It is just you so far"
            message="Invite the people who will fill in your surveys. Each gets a link to choose a password."
          >
            <Button variant="light" onClick={onInvite}>
              Invite your first member
            </Button>
          </StateMessage>
        )}
        <PageControls paging={paging} listRef={listRef} />
      </Panel>
    </div>
  );
}
