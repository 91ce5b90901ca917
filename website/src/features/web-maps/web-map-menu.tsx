import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoPencilOutline, IoTrashOutline } from "react-icons/io5";
import { useNavigate } from "react-router";
import type { SurveyOverview } from "~/api/surveys";
import { deleteWebMap, updateWebMap, type WebMap } from "~/api/web-maps";
import { confirmAction } from "~/components/confirmation";
import { openNameDialog } from "~/components/name-dialog";
import { RowMenu } from "~/components/row-menu";
import { showToast } from "~/components/toasts";
import { formatCount } from "~/text/quantities";
import { useMapSurveys } from "./map-surveys";

function describeAffectedSurveys(surveys: SurveyOverview[] | undefined): string {
  if (surveys?.length === 0) return "No survey uses it.";
  const titles = surveys && new Intl.ListFormat("en-GB").format(surveys.map(({ title }) => `“${title}”`));
  return `${titles ?? "Any survey that uses it"} will be left without a web map, and crews will lose its layers, also in the areas that they saved for offline use. Responses are not affected.`;
}

export function WebMapMenu({ webMap }: { webMap: WebMap }): ReactNode {
  const { id, title, layers, bookmarks } = webMap;
  const navigate = useNavigate();
  const surveys = useMapSurveys(id);
  const renaming = useMutation({
    mutationFn: (newTitle: string) => updateWebMap(id, { title: newTitle }),
    meta: { showsError: true },
  });
  const deletion = useMutation({
    mutationFn: async () => {
      await deleteWebMap(id);
      showToast(`“${title}” was deleted.`);
      await navigate("/web-maps", { replace: true });
    },
  });

  function openRenameDialog(): void {
    openNameDialog({
      title: "Rename web map",
      label: "Title",
      initialName: title,
      submitLabel: "Rename",
      onSubmit: renaming.mutateAsync,
    });
  }

  function confirmDeletion(): void {
    const contents = `${formatCount(layers.length, "layer")} and ${formatCount(bookmarks.length, "bookmark")}`;
    confirmAction({
      title: `Delete “${title}”?`,
      message: `The map is deleted for good, with its ${contents}. ${describeAffectedSurveys(surveys)}`,
      confirmLabel: "Delete map",
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <RowMenu
      name={title}
      actions={[
        { label: "Rename", icon: IoPencilOutline, onSelect: openRenameDialog },
        { label: "Delete", icon: IoTrashOutline, isDestructive: true, onSelect: confirmDeletion },
      ]}
    />
  );
}
