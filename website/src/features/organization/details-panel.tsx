import { Button, Group, Text, TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";
import { renameOrganization } from "~/api/organization";
import { CopyField } from "~/components/copy-field";
import { Panel, PanelSection } from "~/components/panel";
import { showToast } from "~/components/toasts";
import { nameSchema } from "~/features/auth/field-schemas";
import { useCurrentUser } from "~/features/auth/session-gate";

const formSchema = z.object({ name: nameSchema });

function NameForm({ savedName }: { savedName: string }): ReactNode {
  const form = useForm({
    initialValues: { name: savedName },
    validate: schemaResolver(formSchema, { sync: true }),
  });
  const rename = useMutation({
    mutationFn: renameOrganization,
    onSuccess: () => showToast("The organization is renamed."),
  });

  return (
    <form noValidate onSubmit={form.onSubmit(({ name }) => rename.mutate(name))}>
      <TextInput
        label="Organization name"
        description="Members see it in the app, and the public on your web forms."
        inputWrapperOrder={["label", "input", "error", "description"]}
        inputContainer={(input) => (
          <Group gap="xs" align="flex-start" wrap="nowrap">
            {input}
            <Button
              type="submit"
              flex="none"
              disabled={form.values.name.trim() === savedName}
              loading={rename.isPending}
            >
              Rename
            </Button>
          </Group>
        )}
        styles={{ wrapper: { flex: 1 } }}
        {...form.getInputProps("name")}
      />
    </form>
  );
}

export function DetailsPanel({ serverUrl }: { serverUrl: string }): ReactNode {
  const { orgName } = useCurrentUser();
  return (
    <Panel title="Details">
      <PanelSection>
        <NameForm savedName={orgName} />
      </PanelSection>
      <PanelSection>
        <CopyField label="Server address" value={serverUrl} />
        <Text size="xs" c="dimmed" mt={5}>
          In the phone app, members choose “Self-hosted server” and enter this address.
        </Text>
      </PanelSection>
    </Panel>
  );
}
