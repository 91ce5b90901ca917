import { ActionIcon, Menu, Text } from "@mantine/core";
import type { ReactNode } from "react";
import {
  IoBanOutline,
  IoCreateOutline,
  IoEllipsisHorizontal,
  IoLinkOutline,
  IoLogOutOutline,
  IoRefreshOutline,
} from "react-icons/io5";
import type { Member } from "~/api/members";
import { openDialog } from "~/components/form-dialog";
import { MemberForm } from "./member-form";
import { LAST_ADMIN_TEXT } from "./member-rules";
import { useMemberActions } from "./use-member-actions";

interface MemberMenuProps {
  member: Member;
  isCurrentUser: boolean;
  isLastAdmin: boolean;
}

export function MemberMenu(props: MemberMenuProps): ReactNode {
  const { member, isCurrentUser, isLastAdmin } = props;
  const actions = useMemberActions(member, isCurrentUser);

  return (
    <Menu width={240}>
      <Menu.Target>
        <ActionIcon aria-label={`Actions for ${member.displayName}`}>
          <IoEllipsisHorizontal size={18} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          leftSection={<IoCreateOutline size={16} aria-hidden />}
          onClick={() => openDialog("Edit member", <MemberForm {...props} />)}
        >
          Edit name or role
        </Menu.Item>
        {member.status === "deactivated" ? (
          <Menu.Item leftSection={<IoRefreshOutline size={16} aria-hidden />} onClick={actions.reactivate}>
            Reactivate
          </Menu.Item>
        ) : (
          <>
            <Menu.Item leftSection={<IoLinkOutline size={16} aria-hidden />} onClick={actions.createLink}>
              {member.status === "invited" ? "New invitation link" : "Reset password"}
            </Menu.Item>
            {member.status === "active" && (
              <Menu.Item
                leftSection={<IoLogOutOutline size={16} aria-hidden />}
                onClick={actions.confirmSignOut}
              >
                Sign out devices
              </Menu.Item>
            )}
            <Menu.Divider />
            <Menu.Item
              color="error"
              disabled={isLastAdmin}
              leftSection={<IoBanOutline size={16} aria-hidden />}
              onClick={actions.confirmDeactivation}
            >
              Deactivate
            </Menu.Item>
            {isLastAdmin && (
              <Text size="xs" c="dimmed" px="sm" pb={6}>
                {LAST_ADMIN_TEXT}
              </Text>
            )}
          </>
        )}
      </Menu.Dropdown>
    </Menu>
  );
}
