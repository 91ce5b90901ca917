import { ActionIcon, Button, Switch, Tooltip } from "@mantine/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoCloudUploadOutline, IoGlobeOutline, IoLocationOutline, IoTrashOutline } from "react-icons/io5";
import { addressListQuery, deleteAddressList, setAddressListPublic, type AddressList } from "~/api/addresses";
import { confirmAction } from "~/components/confirmation";
import { IconTile } from "~/components/icon-tile";
import { Panel, PanelRow, PanelSection } from "~/components/panel";
import { QueryState } from "~/components/query-state";
import { showToast } from "~/components/toasts";
import { formatCount, formatDate } from "~/text/quantities";
import { AddressSearch } from "./address-search";
import { openAddressUploadDialog } from "./address-upload-dialog";

const PUBLIC_ACCESS_LABEL = "Public surveys may search it";

function StoredList({ list, updatedAt }: { list: AddressList; updatedAt: string }): ReactNode {
  const publicAccess = useMutation({ mutationFn: setAddressListPublic });
  const deletion = useMutation({
    mutationFn: deleteAddressList,
    onSuccess: () => showToast("The address list was deleted."),
  });
  const countText = formatCount(list.count, "address", "addresses");

  function confirmDeletion(): void {
    confirmAction({
      title: "Delete the address list?",
      message: `Crews will no longer find its ${countText}. Locations in responses stay as they are. To undo this you will need to upload the file again.`,
      confirmLabel: "Delete list",
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <>
      <PanelRow
        leading={<IconTile icon={IoLocationOutline} />}
        title={countText}
        description={`Uploaded ${formatDate(updatedAt)}`}
      >
        <Tooltip label="Delete">
          <ActionIcon
            aria-label="Delete the address list"
            loading={deletion.isPending}
            onClick={confirmDeletion}
          >
            <IoTrashOutline size={18} aria-hidden />
          </ActionIcon>
        </Tooltip>
      </PanelRow>
      <PanelRow
        leading={<IconTile icon={IoGlobeOutline} tone="neutral" />}
        title={PUBLIC_ACCESS_LABEL}
        description="Anyone with a public survey’s link can then look up these addresses."
      >
        <Switch
          aria-label={PUBLIC_ACCESS_LABEL}
          checked={publicAccess.isPending ? publicAccess.variables : list.isPublic}
          onChange={(event) => publicAccess.mutate(event.target.checked)}
        />
      </PanelRow>
      <PanelSection>
        <AddressSearch />
      </PanelSection>
    </>
  );
}

export function AddressListPanel(): ReactNode {
  const query = useQuery(addressListQuery);
  const storedCount = query.data?.count;

  return (
    <Panel
      title="Address list"
      description="Crews search it to answer a location question by address."
      action={
        storedCount !== undefined && (
          <Button
            variant="default"
            leftSection={<IoCloudUploadOutline size={16} aria-hidden />}
            onClick={() => openAddressUploadDialog(storedCount)}
          >
            {storedCount > 0 ? "Replace list" : "Upload CSV"}
          </Button>
        )
      }
    >
      <QueryState query={query}>
        {(list) =>
          list.updatedAt === null ? (
            <PanelRow
              leading={<IconTile icon={IoLocationOutline} tone="neutral" />}
              title="No addresses yet"
              description="Upload a CSV file with a row for each address and its coordinates."
            />
          ) : (
            <StoredList list={list} updatedAt={list.updatedAt} />
          )
        }
      </QueryState>
    </Panel>
  );
}
