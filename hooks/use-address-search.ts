import { useRef, useState } from "react";
import { RequestError, type RequestFailure } from "@/lib/api/request-failure";
import type { AddressMatch } from "@/lib/api/geocode";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import { searchAddresses } from "@/store/location-thunks";
import { useAppDispatch } from "./use-store";

export type AddressSearchState =
  | { status: "idle" | "searching" }
  | { status: "found"; matches: AddressMatch[] }
  | { status: "failed"; failure: RequestFailure | undefined };

interface AddressSearch {
  state: AddressSearchState;
  startSearch: (query: string) => void;
  resetSearch: () => void;
}

/** Keeps only the result of the latest search. */
export function useAddressSearch(key: SurveyKey): AddressSearch {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<AddressSearchState>({ status: "idle" });
  const latestSearchId = useRef(0);

  function startSearch(query: string): void {
    latestSearchId.current += 1;
    const searchId = latestSearchId.current;
    function finishSearch(result: AddressSearchState): void {
      if (searchId === latestSearchId.current) setState(result);
    }
    setState({ status: "searching" });
    dispatch(searchAddresses(key, query)).then(
      (matches) => finishSearch({ status: "found", matches }),
      (error: unknown) =>
        finishSearch({
          status: "failed",
          failure: error instanceof RequestError ? error.failure : undefined,
        }),
    );
  }

  function resetSearch(): void {
    latestSearchId.current += 1;
    setState({ status: "idle" });
  }

  return { state, startSearch, resetSearch };
}
