import { TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";
import { describeError } from "~/api/error-text";
import { updateMember, type Member } from "~/api/members";
import { DialogForm } from "~/components/form-dialog";
import { Notice } from "~/components/notice";
import { nameSchema } from "~/features/auth/field-schemas";
import { LAST_ADMIN_TEXT } from "./member-rules";
import { RoleField } from "./role-field";

const formSchema = z.object({ displayName: nameSchema });

interface MemberFormProps {
  member: Member;
  isCurrentUser: boolean;
  isLastAdmin: boolean;
}

export function MemberForm({ member, isCurrentUser, isLastAdmin }: MemberFormProps): ReactNode {
  const form = useForm({
    initialValues: { displayName: member.displayName, role: member.role },
    validate: schemaResolver(formSchema, { sync: true }),
  });
  const { displayName, role } = form.values;
  const save = useMutation({
    // An unchanged field is omitted, so that it cannot undo another admin's change.
    mutationFn: () =>
      updateMember(member.id, {
        displayName: form.isDirty("displayName") ? displayName : undefined,
        role: form.isDirty("role") ? role : undefined,
      }),
    meta: { showsError: true },
  });

  return (
    <DialogForm
      submitLabel="Save"
      isPending={save.isPending}
      errorText={save.error && describeError(save.error, { last_admin: LAST_ADMIN_TEXT })}
      onSubmit={form.onSubmit(() => save.mutate(undefined, { onSuccess: () => modals.closeAll() }))}
    >
      <TextInput
        label="Name"
        description={member.email}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps("displayName")}
      />
      <RoleField
        value={role}
        isDisabled={isLastAdmin}
        onChange={(value) => form.setFieldValue("role", value)}
      />
      {isLastAdmin && <Notice tone="info">{LAST_ADMIN_TEXT}</Notice>}
      {isCurrentUser && role === "member" && (
        <Notice tone="warning">
          You will lose access to these pages, and only another administrator can give it back.
        </Notice>
      )}
    </DialogForm>
  );
}
