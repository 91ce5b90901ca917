import type { ReactNode } from "react";
import { IoCloudOfflineOutline, IoCreateOutline, IoTrashOutline } from "react-icons/io5";
import type { SurveyResponse } from "~/api/responses";
import { Pill } from "~/components/pill";
import { formatCount } from "~/text/quantities";

export function ResponseMarks({ response }: { response: SurveyResponse }): ReactNode {
  const missingCount = response.attachments.filter(({ isReceived }) => !isReceived).length;
  return (
    <>
      {response.revisedAt !== response.receivedAt && (
        <Pill tone="neutral" icon={IoCreateOutline}>
          Edited
        </Pill>
      )}
      {missingCount > 0 && (
        <Pill tone="warning" icon={IoCloudOfflineOutline}>
          {formatCount(missingCount, "file")} still to arrive
        </Pill>
      )}
      {response.deletedAt !== undefined && (
        <Pill tone="error" icon={IoTrashOutline}>
          Deleted
        </Pill>
      )}
    </>
  );
}
