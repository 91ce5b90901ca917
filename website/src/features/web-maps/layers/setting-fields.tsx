import { Group, RangeSlider, Slider, Stack, Switch, Text, TextInput } from "@mantine/core";
import type { ReactNode } from "react";
import { MAX_ZOOM, type LayerForm } from "./layer-values";

const MAX_ATTRIBUTION_LENGTH = 500;

const SWITCHES = [
  {
    field: "isBaseLayer",
    label: "Base layer",
    description: "The background, such as streets or aerial photos.",
  },
  { field: "visible", label: "On when the map opens", description: "Crews can switch it on or off." },
  {
    field: "allowsDownload",
    label: "Crews may download it for offline use",
    description: "Check that the source’s licence allows bulk downloads.",
  },
  {
    field: "isPublic",
    label: "Public surveys may show it",
    description: "Anyone with the link can then see it.",
  },
];

interface SliderFieldProps {
  label: string;
  valueText: string;
  description?: string;
  children: ReactNode;
}

function SliderField({ label, valueText, description, children }: SliderFieldProps): ReactNode {
  return (
    <Stack gap={6}>
      <Group justify="space-between">
        <Text size="sm" fw={600}>
          {label}
        </Text>
        <Text size="sm" c="dimmed">
          {valueText}
        </Text>
      </Group>
      {children}
      {description && (
        <Text size="xs" c="dimmed">
          {description}
        </Text>
      )}
    </Stack>
  );
}

export function SettingFields({ form }: { form: LayerForm }): ReactNode {
  const { opacityPercent, zoomRange } = form.values;
  return (
    <>
      {SWITCHES.map(({ field, label, description }) => (
        <Switch
          key={field}
          label={label}
          description={description}
          {...form.getInputProps(field, { type: "checkbox" })}
        />
      ))}
      <SliderField label="Opacity" valueText={`${opacityPercent}%`}>
        <Slider
          thumbLabel="Opacity"
          label={null}
          step={5}
          value={opacityPercent}
          onChange={(percent) => form.setFieldValue("opacityPercent", percent)}
        />
      </SliderField>
      <SliderField
        label="Zoom range"
        valueText={zoomRange.join(" to ")}
        description="0 is the world, 13 a town and 19 a building. Closer in, the last level is enlarged."
      >
        <RangeSlider
          thumbFromLabel="Lowest zoom"
          thumbToLabel="Highest zoom"
          label={null}
          max={MAX_ZOOM}
          minRange={0}
          value={zoomRange}
          onChange={(range) => form.setFieldValue("zoomRange", range)}
        />
      </SliderField>
      <TextInput
        label="Attribution"
        placeholder="Such as © County Council"
        maxLength={MAX_ATTRIBUTION_LENGTH}
        {...form.getInputProps("attribution")}
      />
    </>
  );
}
