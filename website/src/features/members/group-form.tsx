import { TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";
import { describeError } from "~/api/error-text";
import { createGroup, updateGroup, type Group } from "~/api/groups";
import type { Member } from "~/api/members";
import { DialogForm, openDialog } from "~/components/form-dialog";
import { nameSchema } from "~/features/auth/field-schemas";
import { MemberPicker } from "./member-picker";

const formSchema = z.object({ name: nameSchema });

function GroupForm({ members, group }: { members: Member[]; group?: Group }): ReactNode {
  const form = useForm({
    initialValues: { name: group?.name ?? "", memberIds: group?.memberIds ?? [] },
    validate: schemaResolver(formSchema, { sync: true }),
  });
  const { name, memberIds } = form.values;

  function saveGroup(): Promise<Group> {
    if (!group) return createGroup({ name, memberIds });
    // An unchanged field is omitted, so that it cannot undo another admin's change.
    return updateGroup(group.id, {
      name: form.isDirty("name") ? name : undefined,
      memberIds: form.isDirty("memberIds") ? memberIds : undefined,
    });
  }

  const save = useMutation({
    mutationFn: saveGroup,
    meta: { showsError: true },
  });

  return (
    <DialogForm
      submitLabel={group ? "Save" : "Create group"}
      isPending={save.isPending}
      errorText={save.error && describeError(save.error)}
      onSubmit={form.onSubmit(() => save.mutate(undefined, { onSuccess: () => modals.closeAll() }))}
    >
      <TextInput label="Group name" autoComplete="off" data-autofocus {...form.getInputProps("name")} />
      <MemberPicker
        members={members}
        selectedIds={memberIds}
        onChange={(ids) => form.setFieldValue("memberIds", ids)}
      />
    </DialogForm>
  );
}

/** Edits `group`, or creates one when it is undefined. */
export function openGroupDialog(members: Member[], group?: Group): void {
  openDialog(group ? "Edit group" : "New group", <GroupForm members={members} group={group} />);
}
