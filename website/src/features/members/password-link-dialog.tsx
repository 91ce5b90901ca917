import { Box, Button, Stack, Text } from "@mantine/core";
import { modals } from "@mantine/modals";
import { format } from "date-fns";
import type { ReactNode } from "react";
import type { Schemas } from "~/api/client";
import type { Member } from "~/api/members";
import { CopyField } from "~/components/copy-field";
import { EmailAddress } from "~/components/email-address";
import { openDialog } from "~/components/form-dialog";
import { Notice } from "~/components/notice";

function PasswordLink({ member, link }: Schemas["Invitation"]): ReactNode {
  const isInvitation = member.status === "invited";
  return (
    <Stack gap="md">
      <Text size="sm">
        Send this link to <b>{member.displayName}</b>{" "}
        <Box component="span" display="inline-block" maw="100%">
          (<EmailAddress address={member.email} />)
        </Box>{" "}
        yourself, by e-mail or message.{" "}
        {isInvitation ? "It lets them choose a password." : "Their old password works until they use it."}
      </Text>
      <CopyField label="One-time link" value={link.url} />
      <Notice tone="info" title={`Works once, until ${format(link.expiresAt, "d MMMM 'at' HH:mm")}`}>
        Anyone who has the link can take this account. It is not shown again, and making a new one cancels it.
      </Notice>
      <Button ml="auto" autoFocus onClick={() => modals.closeAll()}>
        Done
      </Button>
    </Stack>
  );
}

export function showPasswordLink(member: Member, link: Schemas["PasswordLink"]): void {
  const title = member.status === "invited" ? "Send the invitation" : "Send the reset link";
  openDialog(title, <PasswordLink member={member} link={link} />);
}
