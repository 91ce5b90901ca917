import type { OutboundClient } from "../../http/outbound-client.ts";
import type { Workers } from "../../workers/worker-process.ts";
import type { ProjectionService } from "../projections/service.ts";
import { inspectArcgisService } from "./arcgis-inspection.ts";
import { addCredentials, splitCredentials, type SourceCredentials } from "./credentials.ts";
import type { LayerRow } from "./queries.ts";
import { setQueryParameters } from "./query-parameters.ts";
import type { CredentialsInput, LayerSource, LayerSourceInput } from "./schemas.ts";
import { SourceClient } from "./source-client.ts";
import { createInvalidSourceError } from "./source-errors.ts";
import { createWmsTileSource } from "./wms-inspection.ts";

export type ResolvedSource = Pick<LayerRow, "source" | "credentials" | "tileSource" | "bounds">;

type RemoteSource = Exclude<LayerSource, { type: "geojson" }>;

/** Stored credentials never follow a URL to another origin, where whoever changed it could read them. */
function findReusableCredentials(url: string, storedLayer: LayerRow | undefined): SourceCredentials | null {
  if (!storedLayer || storedLayer.source.type === "geojson") return null;
  return new URL(storedLayer.source.url).origin === new URL(url).origin ? storedLayer.credentials : null;
}

function selectCredentials(
  input: CredentialsInput | null | undefined,
  pastedCredentials: SourceCredentials | null,
  storedCredentials: SourceCredentials | null,
): SourceCredentials | null {
  if (input) return addCredentials(pastedCredentials, input);
  return input === null ? pastedCredentials : (pastedCredentials ?? storedCredentials);
}

/** Turns the source that an admin entered into what is stored, by reading its service's description. */
export class SourceResolver {
  constructor(
    private readonly outboundClient: OutboundClient,
    private readonly workers: Workers,
    private readonly projectionService: ProjectionService,
  ) {}

  async resolveSource(input: LayerSourceInput, storedLayer?: LayerRow): Promise<ResolvedSource> {
    if (input.type === "geojson")
      return { source: input, credentials: null, tileSource: input, bounds: null };

    const { credentials: credentialsInput, ...pastedSource } = input;
    const { url, credentials: pastedCredentials } = splitCredentials(input.url);
    if (url.startsWith("http:") && !this.outboundClient.policy.allowsPlainHttp) {
      throw createInvalidSourceError("source.url: expected https:, not http:", { reason: "https_required" });
    }
    const source = { ...pastedSource, url };
    const credentials = selectCredentials(
      credentialsInput,
      pastedCredentials,
      findReusableCredentials(url, storedLayer),
    );
    return {
      source,
      credentials,
      ...(await this.inspectSource(source, new SourceClient(this.outboundClient, credentials))),
    };
  }

  private async inspectSource(
    source: RemoteSource,
    sourceClient: SourceClient,
  ): Promise<Pick<ResolvedSource, "tileSource" | "bounds">> {
    switch (source.type) {
      case "xyz":
        return { tileSource: source, bounds: null };
      case "arcgis":
        return inspectArcgisService(source.url, sourceClient, this.projectionService);
      case "wms": {
        // A server that lacks 1.3.0 answers with the highest version that it has.
        const hasOldVersion = /[?&]version=1\.1\.\d/i.test(source.url);
        const parameters = {
          SERVICE: "WMS",
          REQUEST: "GetCapabilities",
          VERSION: hasOldVersion ? "1.1.1" : "1.3.0",
        };
        const content = await sourceClient.fetchContent(setQueryParameters(source.url, parameters));
        const capabilities = await this.workers.imports.runTask(
          "parseWmsCapabilities",
          content,
          source.layerNames,
        );
        return createWmsTileSource(source, capabilities, this.projectionService);
      }
    }
  }
}
