import { ColorInput, FileInput, PasswordInput, Select, SimpleGrid, TextInput } from "@mantine/core";
import type { ReactNode } from "react";
import { IoDocumentOutline } from "react-icons/io5";
import type { Layer } from "~/api/web-maps";
import { formatCount } from "~/text/quantities";
import { FEATURE_COLORS, type LayerForm } from "./layer-values";

const URL_FIELDS = {
  xyz: {
    label: "Tile address",
    description: "With {z}, {x} and {y}, in Web Mercator. Use {-y} for TMS.",
    placeholder: "https://tiles.example.org/streets/{z}/{x}/{y}.png",
  },
  wms: {
    label: "Service address",
    description: "The service can be in any projection.",
    placeholder: "https://gis.example.org/geoserver/wms",
  },
  arcgis: {
    label: "Service address",
    description: "A map service, cached or dynamic, in any projection.",
    placeholder: "https://gis.example.org/arcgis/rest/services/Roads/MapServer",
  },
};

const CREDENTIAL_OPTIONS = [
  { value: "none", label: "None" },
  { value: "basic", label: "User name and password" },
  { value: "query", label: "Key or token in the address" },
  { value: "header", label: "Key or token in a header" },
];
const STORED_CREDENTIAL_OPTION = { value: "stored", label: "Keep the saved sign-in" };

const CREDENTIAL_FIELDS = {
  basic: { nameLabel: "User name", namePlaceholder: undefined, secretLabel: "Password" },
  query: { nameLabel: "Parameter name", namePlaceholder: "token", secretLabel: "Key or token" },
  header: { nameLabel: "Header name", namePlaceholder: "X-API-Key", secretLabel: "Key or token" },
};

interface SourceFieldsProps {
  form: LayerForm;
  /** Undefined for a new layer. */
  layer: Layer | undefined;
}

function CredentialFields({ form, layer }: SourceFieldsProps): ReactNode {
  const { credentialType } = form.values;
  const fields =
    credentialType !== "none" && credentialType !== "stored" && CREDENTIAL_FIELDS[credentialType];
  return (
    <>
      <Select
        label="Sign-in"
        description={
          credentialType === "stored"
            ? "If you change the address to another server, enter the sign-in again."
            : "Kept on the server. It is never shown again, or sent to phones."
        }
        data={layer?.hasCredentials ? [STORED_CREDENTIAL_OPTION, ...CREDENTIAL_OPTIONS] : CREDENTIAL_OPTIONS}
        {...form.getInputProps("credentialType")}
      />
      {fields && (
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
          <TextInput
            label={fields.nameLabel}
            placeholder={fields.namePlaceholder}
            autoComplete="off"
            {...form.getInputProps("credentialName")}
          />
          <PasswordInput
            label={fields.secretLabel}
            autoComplete="new-password"
            {...form.getInputProps("credentialSecret")}
          />
        </SimpleGrid>
      )}
    </>
  );
}

function FeatureFields({ form, layer }: SourceFieldsProps): ReactNode {
  return (
    <>
      <FileInput
        label="GeoJSON file"
        description="Points, lines or areas, up to 25 MB. In WGS 84, or in the projection that the file names."
        placeholder={
          layer?.featureCount ? `Replace the ${formatCount(layer.featureCount, "feature")}` : "Choose a file"
        }
        accept=".geojson,.json,application/geo+json,application/json"
        leftSection={<IoDocumentOutline size={16} aria-hidden />}
        fileInputProps={{ onClick: (event) => (event.currentTarget.value = "") }}
        {...form.getInputProps("file")}
        onChange={(file) => {
          if (!file) return;
          form.setFieldValue("file", file);
          if (!form.values.title) form.setFieldValue("title", file.name.replace(/\.\w+$/, ""));
        }}
      />
      <ColorInput
        label="Colour"
        swatches={FEATURE_COLORS}
        withPicker={false}
        withEyeDropper={false}
        closeOnColorSwatchClick
        {...form.getInputProps("color")}
      />
    </>
  );
}

export function SourceFields({ form, layer }: SourceFieldsProps): ReactNode {
  const { sourceType } = form.values;
  if (sourceType === "geojson") return <FeatureFields form={form} layer={layer} />;
  return (
    <>
      <TextInput
        {...URL_FIELDS[sourceType]}
        inputMode="url"
        spellCheck={false}
        {...form.getInputProps("url")}
      />
      {sourceType === "wms" && (
        <TextInput
          label="Layer names"
          description="Separated by commas. Enter any name to see those on offer."
          placeholder="parcels, roads"
          spellCheck={false}
          {...form.getInputProps("layerNames")}
        />
      )}
      <CredentialFields form={form} layer={layer} />
    </>
  );
}
