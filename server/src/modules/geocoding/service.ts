import type { Logger } from "pino";
import type { MapConfig } from "../../config.ts";
import type { OutboundClient } from "../../http/outbound-client.ts";
import type { AddressService } from "../addresses/service.ts";
import type { MapViewer } from "../web-maps/map-viewer.ts";
import { NominatimClient } from "./nominatim-client.ts";
import { MAX_RESULT_COUNT, type GeocodeResult } from "./schemas.ts";

export class GeocodingService {
  constructor(
    private readonly config: MapConfig,
    private readonly logger: Logger,
    private readonly outboundClient: OutboundClient,
    private readonly addressService: AddressService,
  ) {}

  async hasAddressSearch(viewer: MapViewer): Promise<boolean> {
    return this.findGeocoder(viewer) !== undefined || this.addressService.canSearchAddresses(viewer);
  }

  /** The geocoder's results fill the list after the organization's own addresses. */
  async searchAddresses(viewer: MapViewer, query: string): Promise<GeocodeResult[]> {
    const localResults = await this.addressService.searchAddresses(viewer, query);
    const geocoder = this.findGeocoder(viewer);
    if (!geocoder || localResults.length === MAX_RESULT_COUNT) return localResults;
    try {
      return [...localResults, ...(await geocoder.searchPlaces(query))].slice(0, MAX_RESULT_COUNT);
    } catch (error) {
      // An empty list would tell the user that the address does not exist.
      if (localResults.length === 0) throw error;
      this.logger.warn({ error }, "geocoder failed; returning the address list's results");
      return localResults;
    }
  }

  private findGeocoder(viewer: MapViewer): NominatimClient | undefined {
    const { GEOCODER_URL, GEOCODER_IS_PUBLIC } = this.config;
    if (!GEOCODER_URL || (viewer.type === "public" && !GEOCODER_IS_PUBLIC)) return undefined;
    return new NominatimClient(this.outboundClient, GEOCODER_URL);
  }
}
