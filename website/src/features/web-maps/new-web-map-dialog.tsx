import { TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useNavigate } from "react-router";
import { MAX_NAME_LENGTH } from "~/api/limits";
import { WEB_MERCATOR_WKID } from "~/api/projections";
import { createWebMap } from "~/api/web-maps";
import { DialogForm, openDialog } from "~/components/form-dialog";
import { ProjectionSelect } from "~/components/map/projection-select";
import { describeMapError } from "./map-errors";

function NewWebMapForm(): ReactNode {
  const navigate = useNavigate();
  const form = useForm({
    initialValues: { title: "", projectionWkid: WEB_MERCATOR_WKID },
    validate: { title: (title) => (title.trim() ? null : "Enter a title.") },
  });
  const creation = useMutation({
    mutationFn: createWebMap,
    meta: { showsError: true },
    onSuccess: async ({ id }) => {
      await navigate(`/web-maps/${id}`);
      modals.closeAll();
    },
  });

  return (
    <DialogForm
      submitLabel="Create map"
      isPending={creation.isPending}
      errorText={creation.error && describeMapError(creation.error)}
      onSubmit={form.onSubmit((webMap) => creation.mutate(webMap))}
    >
      <TextInput
        label="Title"
        placeholder="Such as Highways, north district"
        maxLength={MAX_NAME_LENGTH}
        data-autofocus
        {...form.getInputProps("title")}
      />
      <ProjectionSelect
        label="Projection"
        description="Search for the one that your GIS uses. You can change it later."
        value={form.values.projectionWkid}
        onChange={(wkid) => form.setFieldValue("projectionWkid", wkid)}
      />
    </DialogForm>
  );
}

export function openNewWebMapDialog(): void {
  openDialog("New web map", <NewWebMapForm />);
}
