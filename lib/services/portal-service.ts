import type { ApiClient } from "@/lib/api/client";
import { fetchPortal } from "@/lib/api/portal";
import { RequestError, type RequestFailure } from "@/lib/api/request-failure";
import { parsePortalAddress, type PortalAddressError } from "./portal-address";
import type { Portal } from "./preferences";

export type PortalCheckResult =
  | { status: "verified"; portal: Portal }
  | { status: "failed"; error: PortalAddressError | "unreachable" | "not_cairnfield" };

function isReplyFromOtherService(failure: RequestFailure): boolean {
  return failure.kind === "unexpected_reply" || (failure.kind === "http" && failure.status < 500);
}

export class PortalService {
  constructor(
    private readonly apiClient: ApiClient,
    private readonly cloudPortalUrl: string | undefined,
  ) {}

  /** Checks the build's cloud address, or `typedAddress` for a self-hosted server. */
  async checkPortal(kind: Portal["kind"], typedAddress: string): Promise<PortalCheckResult> {
    if (kind === "cloud" && this.cloudPortalUrl) return this.verifyServer(kind, this.cloudPortalUrl);
    const address = parsePortalAddress(typedAddress);
    return address.isValid
      ? this.verifyServer(kind, address.baseUrl)
      : { status: "failed", error: address.error };
  }

  private async verifyServer(kind: Portal["kind"], baseUrl: string): Promise<PortalCheckResult> {
    try {
      const { name } = await fetchPortal(this.apiClient, baseUrl);
      return { status: "verified", portal: { kind, baseUrl, name } };
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      return {
        status: "failed",
        error: isReplyFromOtherService(error.failure) ? "not_cairnfield" : "unreachable",
      };
    }
  }
}
