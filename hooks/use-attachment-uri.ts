import { skipToken } from "@reduxjs/toolkit/query/react";
import { useDeviceServices } from "@/contexts/services-context";
import type { Attachment } from "@/lib/db/repositories/attachment-repository";
import type { ResponseIdentity } from "@/lib/db/repositories/response-repository";
import { useDownloadAttachmentQuery } from "@/store/local-data-api";

export interface AttachmentDownload {
  isInProgress: boolean;
  retryDownload: () => void;
}

interface AttachmentLocation {
  uri: string | undefined;
  /** Set while the file is only on the server. */
  download: AttachmentDownload | undefined;
}

/** Finds an attachment's file, and downloads one that a sent response does not have on this device. */
export function useAttachmentUri(
  { accountId, remoteId }: ResponseIdentity,
  attachment: Attachment | undefined,
): AttachmentLocation {
  const { files } = useDeviceServices();
  const storedUri = attachment && files.findFileUri(attachment.fileName);
  const remoteFile =
    attachment && storedUri === undefined && remoteId !== null
      ? { accountId, remoteId, attachment }
      : undefined;
  const query = useDownloadAttachmentQuery(remoteFile ?? skipToken);
  const uri = storedUri ?? query.currentData;
  if (uri || !remoteFile) return { uri, download: undefined };
  return { uri, download: { isInProgress: query.isFetching, retryDownload: () => void query.refetch() } };
}
