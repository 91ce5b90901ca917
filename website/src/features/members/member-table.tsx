import { Group, Table, Text, VisuallyHidden } from "@mantine/core";
import type { ReactNode } from "react";
import type { Member } from "~/api/members";
import { EmailAddress } from "~/components/email-address";
import { UserAvatar } from "~/components/user-avatar";
import { useCurrentUser } from "~/features/auth/session-gate";
import { formatCount, formatTimeAgo } from "~/text/quantities";
import { MemberMenu } from "./member-menu";
import { MemberStatus } from "./member-status";
import { ROLE_LABELS } from "./roles";

interface MemberRowProps {
  member: Member;
  groupNames: string[];
  isLastAdmin: boolean;
}

function MemberRow({ member, groupNames, isLastAdmin }: MemberRowProps): ReactNode {
  const isCurrentUser = useCurrentUser().id === member.id;
  const groupText = groupNames.join(", ");
  const deviceText = member.deviceCount === 0 ? "No devices" : formatCount(member.deviceCount, "device");
  const lastActiveText = member.lastActiveAt === null ? "Never" : formatTimeAgo(member.lastActiveAt);

  return (
    <Table.Tr>
      <Table.Td pl="lg">
        <Group gap="sm" wrap="nowrap">
          <UserAvatar name={member.displayName} size={36} />
          <Text component="div" size="sm" miw={0}>
            <Text inherit fw={600}>
              {member.displayName}
              {isCurrentUser && (
                <Text span inherit fw={400} c="dimmed">
                  {" "}
                  (you)
                </Text>
              )}
            </Text>
            <Text size="xs" c="dimmed">
              <EmailAddress address={member.email} />
            </Text>
            <Group gap={6} mt={6} hiddenFrom="sm">
              <MemberStatus status={member.status} />
              <Text size="xs" c="dimmed">
                {[ROLE_LABELS[member.role], deviceText].join(" · ")}
              </Text>
            </Group>
          </Text>
        </Group>
      </Table.Td>
      <Table.Td visibleFrom="sm">{ROLE_LABELS[member.role]}</Table.Td>
      <Table.Td visibleFrom="sm">
        <MemberStatus status={member.status} />
      </Table.Td>
      <Table.Td visibleFrom="lg">
        <Text size="sm" c={groupText === "" ? "dimmed" : undefined} lineClamp={2} title={groupText}>
          {groupText || "None"}
        </Text>
      </Table.Td>
      <Table.Td visibleFrom="sm">
        {lastActiveText}
        <Text size="xs" c="dimmed">
          {deviceText}
        </Text>
      </Table.Td>
      <Table.Td px={0}>
        <MemberMenu member={member} isCurrentUser={isCurrentUser} isLastAdmin={isLastAdmin} />
      </Table.Td>
    </Table.Tr>
  );
}

interface MemberTableProps {
  members: Member[];
  groupNamesByMemberId: Map<string, string[]>;
  lastAdminId: string | undefined;
}

export function MemberTable({ members, groupNamesByMemberId, lastAdminId }: MemberTableProps): ReactNode {
  return (
    <div>
      <Table layout="fixed" verticalSpacing="sm" borderColor="var(--cf-border)" aria-label="Members">
        <Table.Thead>
          <Table.Tr>
            <Table.Th pl="lg">Member</Table.Th>
            <Table.Th visibleFrom="sm" w={140}>
              Role
            </Table.Th>
            <Table.Th visibleFrom="sm" w={150}>
              Status
            </Table.Th>
            <Table.Th visibleFrom="lg" w="22%">
              Groups
            </Table.Th>
            <Table.Th visibleFrom="sm" w={140}>
              Last active
            </Table.Th>
            <Table.Th w={48}>
              <VisuallyHidden>Actions</VisuallyHidden>
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {members.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              groupNames={groupNamesByMemberId.get(member.id) ?? []}
              isLastAdmin={member.id === lastAdminId}
            />
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
