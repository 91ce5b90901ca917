import { List, Stack } from "@mantine/core";
import type { ReactNode } from "react";
import { CopyField } from "~/components/copy-field";

/** How a member signs in on their phone. */
export function PhoneSetup({ serverUrl }: { serverUrl: string }): ReactNode {
  return (
    <Stack gap="md">
      <List type="ordered" size="sm" spacing={6}>
        <List.Item>Open the Cairnfield app and choose “Sign in to organization”.</List.Item>
        <List.Item>Choose “Self-hosted server” and enter the address below.</List.Item>
        <List.Item>Sign in with your e-mail address.</List.Item>
      </List>
      <CopyField label="Server address" value={serverUrl} />
    </Stack>
  );
}
