import { Code, FileInput, List, Radio, Stack, Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import { modals } from "@mantine/modals";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoDocumentTextOutline } from "react-icons/io5";
import { replaceAddresses } from "~/api/addresses";
import { DialogForm, openDialog } from "~/components/form-dialog";
import { ProjectionSelect } from "~/components/map/projection-select";
import { findFileSizeError } from "~/api/refusal-text";
import { Notice } from "~/components/notice";
import { showToast } from "~/components/toasts";
import { formatCount } from "~/text/quantities";
import { describeAddressFileError } from "./address-errors";

const EXAMPLE_CSV = "number,street,city,lat,lon\n4,Mill Rd,Ely,52.399,0.262";

interface UploadValues {
  file: File | null;
  coordinateType: "degrees" | "projected";
  wkid: number | null;
}

function ColumnGuide(): ReactNode {
  return (
    <Stack gap="xs">
      <Text size="sm">The first row names the columns. Any others are ignored.</Text>
      <List size="sm" spacing={4}>
        <List.Item>
          The address: <Code>label</Code>, or <Code>street</Code> with any of <Code>number</Code>,{" "}
          <Code>unit</Code>, <Code>name</Code>, <Code>city</Code> and <Code>postcode</Code>
        </List.Item>
        <List.Item>
          Its position: <Code>lat</Code> and <Code>lon</Code>, or <Code>x</Code> and <Code>y</Code>
        </List.Item>
      </List>
      <Code block style={{ whiteSpace: "pre-wrap" }}>
        {EXAMPLE_CSV}
      </Code>
    </Stack>
  );
}

function AddressUploadForm({ storedCount }: { storedCount: number }): ReactNode {
  const form = useForm<UploadValues>({
    initialValues: { file: null, coordinateType: "degrees", wkid: null },
    validate: {
      file: (file) => (file ? findFileSizeError(file) : "Choose a CSV file."),
      wkid: (wkid, { coordinateType }) =>
        coordinateType === "projected" && wkid === null ? "Choose the projection of x and y." : null,
    },
  });
  const upload = useMutation({
    mutationFn: ({ file, wkid }: { file: File; wkid?: number }) => replaceAddresses(file, wkid),
    meta: { showsError: true },
    onSuccess: ({ count }) => {
      modals.closeAll();
      showToast(`${formatCount(count, "address", "addresses")} uploaded.`);
    },
    onError: (error) => form.setFieldError("file", describeAddressFileError(error)),
  });

  function submitFile({ file, coordinateType, wkid }: UploadValues): void {
    if (file) upload.mutate({ file, wkid: coordinateType === "projected" && wkid ? wkid : undefined });
  }

  return (
    <DialogForm
      submitLabel="Upload"
      isPending={upload.isPending}
      errorText={null}
      onSubmit={form.onSubmit(submitFile)}
    >
      <ColumnGuide />
      <FileInput
        label="CSV file"
        description="UTF-8, up to 25 MB"
        placeholder="Choose a file"
        accept=".csv,.tsv,.txt,text/csv"
        leftSection={<IoDocumentTextOutline size={16} aria-hidden />}
        errorProps={{ role: "alert" }}
        fileInputProps={{ onClick: (event) => (event.currentTarget.value = "") }}
        {...form.getInputProps("file")}
      />
      <Radio.Group label="Positions are given as" {...form.getInputProps("coordinateType")}>
        <Stack gap="xs" mt={4}>
          <Radio value="degrees" label="Latitude and longitude" />
          <Radio value="projected" label="x and y in a projection" />
        </Stack>
      </Radio.Group>
      {form.values.coordinateType === "projected" && (
        <ProjectionSelect
          label="Projection"
          value={form.values.wkid}
          error={form.errors.wkid}
          onChange={(wkid) => form.setFieldValue("wkid", wkid)}
        />
      )}
      {storedCount > 0 && (
        <Notice tone="info">
          This replaces your {formatCount(storedCount, "address", "addresses")}. If the file is refused, the
          list stays as it is.
        </Notice>
      )}
    </DialogForm>
  );
}

export function openAddressUploadDialog(storedCount: number): void {
  openDialog(
    storedCount > 0 ? "Replace the address list" : "Upload an address list",
    <AddressUploadForm storedCount={storedCount} />,
  );
}
