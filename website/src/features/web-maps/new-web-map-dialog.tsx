import { Stack, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useNavigate } from "react-router";
import { WEB_MERCATOR_WKID } from "~/api/projections";
import { createWebMap } from "~/api/web-maps";
import { DialogActions } from "~/components/dialog-actions";
import { ProjectionSelect } from "~/components/map/projection-select";
import { Notice } from "~/components/notice";
import { describeMapError } from "./map-errors";
import { MAX_NAME_LENGTH } from "./name-dialog";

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
    <form onSubmit={form.onSubmit((webMap) => creation.mutate(webMap))}>
      <Stack>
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
        {creation.isError && <Notice tone="error">{describeMapError(creation.error)}</Notice>}
        <DialogActions submitLabel="Create map" isPending={creation.isPending} onCancel={modals.closeAll} />
      </Stack>
    </form>
  );
}

export function openNewWebMapDialog(): void {
  modals.open({ title: "New web map", size: 520, children: <NewWebMapForm /> });
}
