import { Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { IoTrashOutline } from "react-icons/io5";
import { Link, useParams, useSearchParams } from "react-router";
import { getResponseQuery } from "~/api/responses";
import { DocumentTitle } from "~/components/page";
import { QueryState } from "~/components/query-state";
import { StateMessage } from "~/components/state-message";
import { getResponsePath } from "~/features/responses/response-path";
import { useResponseRecord } from "../use-response-record";
import type { ConflictingEdit } from "./edit-session";
import { ResponseEditor } from "./response-editor";

export function EditResponsePage(): ReactNode {
  const { responseId = "" } = useParams();
  const [searchParams] = useSearchParams();
  const [conflictingEdit, setConflictingEdit] = useState<ConflictingEdit>();
  // Its own uncached copy, which no background refetch replaces while the admin is typing.
  const responseQuery = useQuery({
    ...getResponseQuery(responseId),
    queryKey: ["responses", responseId, "edit-base"],
    staleTime: "static",
    gcTime: 0,
  });
  const { record, pendingQuery } = useResponseRecord(responseQuery);
  if (!record) return <QueryState query={pendingQuery}>{() => null}</QueryState>;

  const { surveyId, revisionId, deletedAt } = record.response;
  const returnPath = getResponsePath(surveyId, responseId, searchParams);

  /** The newer revision remounts the editor, which applies `edit` to it. */
  async function mergeWithCurrentRevision(edit: ConflictingEdit): Promise<void> {
    setConflictingEdit(edit);
    await responseQuery.refetch({ throwOnError: true });
  }

  if (deletedAt !== undefined && !conflictingEdit) {
    return (
      <StateMessage
        icon={IoTrashOutline}
        tone="neutral"
        title="This response was deleted"
        message="Restore it before you edit it."
      >
        <Button component={Link} to={returnPath} variant="light">
          Open the response
        </Button>
      </StateMessage>
    );
  }
  return (
    <>
      <DocumentTitle title={`Edit ${record.title}`} />
      <ResponseEditor
        key={revisionId}
        record={record}
        conflictingEdit={conflictingEdit}
        returnPath={returnPath}
        onMerge={mergeWithCurrentRevision}
      />
    </>
  );
}
