import { Modal, SimpleGrid, Stack, TextInput } from "@mantine/core";
import { useForm, type FormErrors } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { MAX_NAME_LENGTH } from "~/api/limits";
import type { Layer, WebMap } from "~/api/web-maps";
import { DialogActions } from "~/components/dialog-actions";
import { Notice } from "~/components/notice";
import { describeLayerRefusal } from "./layer-errors";
import {
  changesTiles,
  NEW_LAYER_VALUES,
  toLayerValues,
  validateLayerValues,
  type LayerValues,
} from "./layer-values";
import { saveLayerChanges, saveNewLayer } from "./save-layer";
import { SettingFields } from "./setting-fields";
import { SourceFields } from "./source-fields";
import { SourceTypePicker } from "./source-type-picker";
import { SOURCE_APPEARANCES, type SourceType } from "./source-types";

interface LayerDialogProps {
  webMap: WebMap;
  /** Undefined to add a layer. */
  layer?: Layer;
  isOpen: boolean;
  onSaved: (layer: Layer) => void;
  onClose: () => void;
}

type LayerFormProps = Omit<LayerDialogProps, "isOpen"> & { onEdit: () => void };

function LayerEditor({ webMap, layer, onSaved, onClose, onEdit }: LayerFormProps): ReactNode {
  const lacksBaseLayer = !webMap.layers.some(({ isBaseLayer }) => isBaseLayer);
  const form = useForm<LayerValues>({
    initialValues: layer ? toLayerValues(layer) : { ...NEW_LAYER_VALUES, isBaseLayer: lacksBaseLayer },
    validate: (values) => validateLayerValues(values, layer),
    onValuesChange: onEdit,
  });
  const save = useMutation({
    mutationFn: (values: LayerValues) =>
      layer ? saveLayerChanges(layer, values) : saveNewLayer(webMap.id, values),
    meta: { showsError: true },
    onSuccess: (savedLayer) => {
      onClose();
      onSaved(savedLayer);
    },
    onError: (error, { sourceType }) => {
      const { field, text } = describeLayerRefusal(error, sourceType);
      if (!field) return;
      form.setFieldError(field, text);
      focusField(field);
    },
  });
  const refusal = save.isError ? describeLayerRefusal(save.error, save.variables.sourceType) : undefined;

  function changeSourceType(sourceType: SourceType): void {
    // A file is the organization's own data, and is rarely the background.
    const isFile = sourceType === "geojson";
    if (isFile !== (form.values.sourceType === "geojson")) {
      form.setValues({ isBaseLayer: lacksBaseLayer && !isFile, allowsDownload: isFile });
    }
    form.setFieldValue("sourceType", sourceType);
    form.clearErrors();
  }

  function focusField(field: string): void {
    const input = form.getInputNode(field);
    input?.focus();
    // Focusing alone can leave the field under the dialog's sticky header.
    input?.scrollIntoView({ block: "center" });
  }

  function focusFirstError(errors: FormErrors): void {
    focusField(Object.keys(errors)[0] ?? "");
  }

  return (
    <form onSubmit={form.onSubmit((values) => save.mutate(values), focusFirstError)}>
      <Stack gap="lg">
        <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl" verticalSpacing="lg">
          <Stack gap="sm">
            {!layer && <SourceTypePicker value={form.values.sourceType} onChange={changeSourceType} />}
            <TextInput
              label="Title"
              placeholder="What crews see in the layer list"
              maxLength={MAX_NAME_LENGTH}
              data-autofocus
              {...form.getInputProps("title")}
            />
            <SourceFields form={form} layer={layer} />
          </Stack>
          <Stack>
            <SettingFields form={form} />
          </Stack>
        </SimpleGrid>
        {layer && changesTiles(form.values, layer) && (
          <Notice tone="warning" title="Crews’ saved areas will be outdated">
            This changes how the layer is drawn. Crews need to download their offline areas again.
          </Notice>
        )}
        {refusal && !refusal.field && <Notice tone="error">{refusal.text}</Notice>}
        <DialogActions
          submitLabel={layer ? "Save layer" : "Add layer"}
          isPending={save.isPending}
          onCancel={onClose}
        />
      </Stack>
    </form>
  );
}

/** Once something has been entered, only its buttons close it. */
export function LayerDialog({ isOpen, ...editorProps }: LayerDialogProps): ReactNode {
  const { layer, onClose } = editorProps;
  const [isEdited, setIsEdited] = useState(false);
  return (
    <Modal
      opened={isOpen}
      title={layer ? `Edit ${SOURCE_APPEARANCES[layer.source.type].label} layer` : "Add a layer"}
      size={900}
      closeOnClickOutside={!isEdited}
      closeOnEscape={!isEdited}
      onClose={onClose}
      onExitTransitionEnd={() => setIsEdited(false)}
    >
      <LayerEditor {...editorProps} onEdit={() => setIsEdited(true)} />
    </Modal>
  );
}
