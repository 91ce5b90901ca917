import { TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";
import { hasProblemCode, type Schemas } from "~/api/client";
import { describeError } from "~/api/error-text";
import { inviteMember } from "~/api/members";
import { DialogForm } from "~/components/form-dialog";
import { emailSchema, nameSchema } from "~/features/auth/field-schemas";
import { showPasswordLink } from "./password-link-dialog";
import { RoleField } from "./role-field";

const formSchema = z.object({ displayName: nameSchema, email: emailSchema });

export function InvitationForm(): ReactNode {
  const form = useForm<Schemas["NewInvitation"]>({
    initialValues: { displayName: "", email: "", role: "member" },
    validate: schemaResolver(formSchema, { sync: true }),
  });
  const invitation = useMutation({
    mutationFn: inviteMember,
    meta: { showsError: true },
    onSuccess: ({ member, link }) => {
      modals.closeAll();
      showPasswordLink(member, link);
    },
    onError: (error) => {
      if (hasProblemCode(error, "email_taken")) {
        form.setFieldError("email", "That e-mail address already has an account on this server.");
      }
    },
  });
  const { error } = invitation;

  return (
    <DialogForm
      submitLabel="Create invitation"
      isPending={invitation.isPending}
      errorText={error && !hasProblemCode(error, "email_taken") ? describeError(error) : null}
      onSubmit={form.onSubmit((values) => invitation.mutate({ ...values, email: values.email.trim() }))}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...form.getInputProps("displayName")} />
      <TextInput label="E-mail" type="email" autoComplete="off" {...form.getInputProps("email")} />
      <RoleField value={form.values.role} onChange={(role) => form.setFieldValue("role", role)} />
    </DialogForm>
  );
}
