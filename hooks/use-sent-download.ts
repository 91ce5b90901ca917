import { useState } from "react";
import { selectAccount } from "@/store/auth-slice";
import { useListSurveysQuery } from "@/store/local-data-api";
import { downloadSentPage } from "@/store/service-thunks";
import { useAction } from "./use-action";
import { useAppDispatch, useAppSelector } from "./use-store";

interface PageRequest {
  surveyId: string;
  cursor?: string;
}

export interface SentDownload {
  status: "idle" | "hasEarlierPages" | "complete";
  isBusy: boolean;
  downloadNewestPage: () => void;
  downloadEarlierPage: () => void;
}

/** Brings the server's responses into Sent: those of one survey, or of all when `surveyId` is undefined. */
export function useSentDownload(surveyId: string | undefined): SentDownload {
  const dispatch = useAppDispatch();
  const { data: surveys = [] } = useListSurveysQuery(useAppSelector(selectAccount).id);
  const { isBusy, runAction } = useAction();
  const [nextRequests, setNextRequests] = useState<PageRequest[]>();
  const firstRequests = surveyId
    ? [{ surveyId }]
    : surveys.filter(({ isShared }) => isShared).map(({ id }) => ({ surveyId: id }));
  const pagingStatus = nextRequests?.length ? "hasEarlierPages" : "complete";

  async function downloadPages(requests: PageRequest[]): Promise<void> {
    const followingRequests: PageRequest[] = [];
    for (const request of requests) {
      const cursor = await dispatch(downloadSentPage(request.surveyId, request.cursor));
      if (cursor !== undefined) followingRequests.push({ ...request, cursor });
    }
    setNextRequests(followingRequests);
  }

  return {
    status: nextRequests ? pagingStatus : "idle",
    isBusy,
    downloadNewestPage: () => runAction(() => downloadPages(firstRequests)),
    downloadEarlierPage: () => runAction(() => downloadPages(nextRequests ?? [])),
  };
}
