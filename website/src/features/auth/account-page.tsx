import { Button, Stack } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";
import { hasProblemCode } from "~/api/client";
import { describeError } from "~/api/error-text";
import { changePassword } from "~/api/session";
import { Notice } from "~/components/notice";
import { Page } from "~/components/page";
import { Panel, PanelRow, PanelSection } from "~/components/panel";
import { showToast } from "~/components/toasts";
import { UserAvatar } from "~/components/user-avatar";
import { ROLE_LABELS } from "~/features/members/roles";
import { currentPasswordSchema, NEW_PASSWORD_HINT, newPasswordSchema } from "./field-schemas";
import { PasswordField } from "./password-field";
import { PhoneSetup } from "./phone-setup";
import { useCurrentUser } from "./session-gate";

const formSchema = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

function PasswordForm({ email }: { email: string }): ReactNode {
  const form = useForm({
    initialValues: { currentPassword: "", newPassword: "" },
    validate: schemaResolver(formSchema, { sync: true }),
  });
  const change = useMutation({
    mutationFn: changePassword,
    meta: { showsError: true },
    onSuccess: () => {
      form.reset();
      showToast("Your password is changed.");
    },
    onError: (error) => {
      if (hasProblemCode(error, "wrong_password")) {
        form.setFieldError("currentPassword", "That is not your current password.");
      }
    },
  });

  return (
    <form noValidate onSubmit={form.onSubmit((values) => change.mutate(values))}>
      {/* Tells a password manager which account to update. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <Stack gap="md" maw={400}>
        {change.isError && !hasProblemCode(change.error, "wrong_password") && (
          <Notice tone="error">{describeError(change.error)}</Notice>
        )}
        <PasswordField
          label="Current password"
          autoComplete="current-password"
          {...form.getInputProps("currentPassword")}
        />
        <PasswordField
          label="New password"
          description={NEW_PASSWORD_HINT}
          autoComplete="new-password"
          {...form.getInputProps("newPassword")}
        />
        <Button type="submit" mr="auto" loading={change.isPending}>
          Change password
        </Button>
      </Stack>
    </form>
  );
}

export function AccountPage(): ReactNode {
  const { displayName, email, role, orgName } = useCurrentUser();
  return (
    <Page title="Account" description={`${ROLE_LABELS[role]} of ${orgName}`} isNarrow>
      <Panel>
        <PanelRow
          leading={<UserAvatar name={displayName} size={40} />}
          title={displayName}
          description={email}
        />
      </Panel>
      <Panel
        title="Password"
        description="Changing it signs you out on your other devices. Unsent work on your phone is kept."
      >
        <PanelSection>
          <PasswordForm email={email} />
        </PanelSection>
      </Panel>
      <Panel title="On your phone" description="The same account signs in to the Cairnfield app.">
        <PanelSection>
          <PhoneSetup serverUrl={location.origin} />
        </PanelSection>
      </Panel>
    </Page>
  );
}
