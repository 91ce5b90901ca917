import { Button, Group, SimpleGrid, Stack, TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";
import { describeError } from "~/api/error-text";
import { deleteIdentityProvider, saveIdentityProvider, type SsoSettings } from "~/api/organization";
import { confirmAction } from "~/components/confirmation";
import { Notice } from "~/components/notice";
import { showToast } from "~/components/toasts";
import { PasswordField } from "~/features/auth/password-field";

const EMPTY_VALUES = { issuerUrl: "", clientId: "", clientSecret: "" };
const ERROR_TEXTS = {
  sso_provider_unavailable:
    "No identity provider answered at that issuer address. It must match the provider's own exactly and start with https://. If the provider is on a private network, ask whoever runs this server to allow it.",
  last_admin:
    "No administrator has a password, so nobody could sign in. Under Members, choose “Reset password” beside your name and use the link first.",
};

/** The server keeps the stored secret only while the issuer is unchanged. */
function createProviderSchema(savedIssuerUrl: string | null): z.ZodType {
  return z
    .object({
      issuerUrl: z.url({ protocol: /^https?$/, error: "Enter an address, like https://login.example.org." }),
      clientId: z.string().trim().min(1, "Enter the client ID."),
      clientSecret: z.string(),
    })
    .refine(({ issuerUrl, clientSecret }) => clientSecret !== "" || issuerUrl === savedIssuerUrl, {
      path: ["clientSecret"],
      error: "Enter the client secret for this issuer.",
    });
}

export function ProviderForm({ settings }: { settings: SsoSettings }): ReactNode {
  const isConfigured = settings.issuerUrl !== null;
  const form = useForm({
    initialValues: {
      ...EMPTY_VALUES,
      issuerUrl: settings.issuerUrl ?? "",
      clientId: settings.clientId ?? "",
    },
    validate: schemaResolver(createProviderSchema(settings.issuerUrl), { sync: true }),
    transformValues: ({ issuerUrl, clientId, clientSecret }) => ({
      issuerUrl: issuerUrl.trim(),
      clientId: clientId.trim(),
      clientSecret: clientSecret || undefined,
    }),
  });
  const save = useMutation({
    mutationFn: saveIdentityProvider,
    meta: { showsError: true },
    onSuccess: () => {
      form.setFieldValue("clientSecret", "");
      showToast("Single sign-on is saved. Sign in with it once to check the client ID and secret.");
    },
  });
  const removal = useMutation({
    mutationFn: deleteIdentityProvider,
    meta: { errorTexts: ERROR_TEXTS },
    onSuccess: () => {
      form.setValues(EMPTY_VALUES);
      save.reset();
      showToast("Single sign-on is removed.");
    },
  });

  function confirmRemoval(): void {
    confirmAction({
      title: "Remove single sign-on?",
      message:
        "Everyone will sign in with a password, and members who have none will need a reset link. Those who are signed in stay signed in.",
      confirmLabel: "Remove",
      onConfirm: () => removal.mutate(),
    });
  }

  return (
    <form noValidate onSubmit={form.onSubmit((provider) => save.mutate(provider))}>
      <Stack gap="md">
        <TextInput
          label="Issuer address"
          type="url"
          placeholder="https://login.example.org"
          {...form.getInputProps("issuerUrl")}
        />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput label="Client ID" autoComplete="off" {...form.getInputProps("clientId")} />
          <PasswordField
            label="Client secret"
            autoComplete="new-password"
            placeholder={isConfigured ? "Saved. Leave empty to keep it" : undefined}
            {...form.getInputProps("clientSecret")}
          />
        </SimpleGrid>
        {save.isError && (
          <Notice tone="error" title="Not saved">
            {describeError(save.error, ERROR_TEXTS)}
          </Notice>
        )}
        <Group justify="space-between" gap="xs">
          <Button type="submit" loading={save.isPending}>
            {isConfigured ? "Save changes" : "Turn on single sign-on"}
          </Button>
          {isConfigured && (
            <Button variant="subtle" color="error" loading={removal.isPending} onClick={confirmRemoval}>
              Remove single sign-on
            </Button>
          )}
        </Group>
      </Stack>
    </form>
  );
}
