import { Box, Button, Stack, TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoCheckmark, IoMailOutline, IoUnlinkOutline } from "react-icons/io5";
import { Link, Navigate, useLocation } from "react-router";
import { z } from "zod";
import { hasProblemCode } from "~/api/client";
import { describeError } from "~/api/error-text";
import { getPasswordLinkQuery, redeemPasswordLink, type User } from "~/api/session";
import { EmailAddress } from "~/components/email-address";
import { IconTile } from "~/components/icon-tile";
import { Notice } from "~/components/notice";
import { QueryState } from "~/components/query-state";
import { EntryHeading, EntryLayout } from "./entry-layout";
import { NEW_PASSWORD_HINT, newPasswordSchema } from "./field-schemas";
import { PasswordField } from "./password-field";
import { PhoneSetup } from "./phone-setup";

const locationStateSchema = z.object({ token: z.string() });
const formSchema = z.object({ password: newPasswordSchema });

function InvalidLink(): ReactNode {
  return (
    <>
      <IconTile icon={IoUnlinkOutline} tone="warning" size={56} isRound />
      <EntryHeading title="This link no longer works">
        It has expired, was already used or was replaced by a newer one. If you have set your password, sign
        in with it. Otherwise ask your administrator for a new link.
      </EntryHeading>
      <Button component={Link} to="/sign-in" variant="light" size="md">
        Go to sign-in
      </Button>
    </>
  );
}

function NextSteps({ user }: { user: User }): ReactNode {
  if (user.role === "admin") return <Navigate to="/surveys" replace />;
  return (
    <>
      <IconTile icon={IoCheckmark} tone="success" size={56} isRound />
      <EntryHeading title="Your password is set">
        Your surveys are in the Cairnfield app on your phone. Sign in there as{" "}
        <Box component="span" display="inline-block" maw="100%">
          <EmailAddress address={user.email} />.
        </Box>
      </EntryHeading>
      <PhoneSetup serverUrl={location.origin} />
    </>
  );
}

function SetPasswordForm({ token }: { token: string }): ReactNode {
  const query = useQuery(getPasswordLinkQuery(token));
  const redemption = useMutation({ mutationFn: redeemPasswordLink, meta: { showsError: true } });
  const form = useForm({
    initialValues: { password: "" },
    validate: schemaResolver(formSchema, { sync: true }),
  });

  if (redemption.isSuccess) return <NextSteps user={redemption.data} />;
  if (hasProblemCode(query.error ?? redemption.error, "password_link_invalid")) return <InvalidLink />;
  return (
    <QueryState query={query}>
      {({ email, displayName, orgName, isInvitation }) => (
        <>
          <EntryHeading title={isInvitation ? `Welcome, ${displayName}` : "Choose a new password"}>
            {isInvitation
              ? `Choose a password to join ${orgName}.`
              : `This replaces your password for ${orgName} and signs out your other devices. Unsent work on your phone is kept.`}
          </EntryHeading>
          <form noValidate onSubmit={form.onSubmit(({ password }) => redemption.mutate({ token, password }))}>
            <Stack gap="md">
              {redemption.isError && <Notice tone="error">{describeError(redemption.error)}</Notice>}
              <TextInput
                label="E-mail"
                size="md"
                autoComplete="username"
                value={email}
                readOnly
                leftSection={<IoMailOutline size={18} aria-hidden />}
              />
              <PasswordField
                label="New password"
                description={NEW_PASSWORD_HINT}
                size="md"
                autoComplete="new-password"
                autoFocus
                {...form.getInputProps("password")}
              />
              <Button type="submit" size="md" mt="xs" loading={redemption.isPending}>
                Set password
              </Button>
            </Stack>
          </form>
        </>
      )}
    </QueryState>
  );
}

export function SetPasswordPage(): ReactNode {
  const routerLocation = useLocation();
  const fragment = routerLocation.hash.slice(1);
  // The token moves to the history entry's state, which survives a reload and is not in the address bar.
  if (fragment !== "") return <Navigate to="/set-password" state={{ token: fragment }} replace />;

  const token = locationStateSchema.safeParse(routerLocation.state).data?.token;
  return (
    <EntryLayout title="Set your password">
      {token === undefined ? <InvalidLink /> : <SetPasswordForm key={token} token={token} />}
    </EntryLayout>
  );
}
