import { z } from "zod";
import { describeRequestFailure, type OutboundClient } from "../../http/outbound-client.ts";
import { ProblemError } from "../../http/problem.ts";
import { splitCredentials, applyCredentials } from "../layers/credentials.ts";
import { MAX_RESULT_COUNT, type GeocodeResult } from "./schemas.ts";

const TIMEOUT_MS = 5_000;

// Nominatim writes coordinates as strings; some compatible servers write numbers.
const coordinateSchema = z.union([z.string().min(1), z.number()]).transform(Number);

const placeListSchema = z.array(
  z.object({
    lat: coordinateSchema.pipe(z.number().min(-90).max(90)),
    lon: coordinateSchema.pipe(z.number().min(-180).max(180)),
    display_name: z.string(),
  }),
);

// LocationIQ sends this with status 404, where Nominatim sends an empty list.
const noMatchReplySchema = z.object({ error: z.literal("Unable to geocode") });

function createGeocoderError(cause: string): ProblemError {
  return new ProblemError("geocoder_unavailable", `geocoder ${cause}`);
}

export class NominatimClient {
  constructor(
    private readonly outboundClient: OutboundClient,
    private readonly geocoderUrl: string,
  ) {}

  async searchPlaces(query: string): Promise<GeocodeResult[]> {
    const response = await this.sendSearchRequest(query);
    const body: unknown = await response.json().catch(() => undefined);
    if (noMatchReplySchema.validate(body)) return [];
    if (!response.ok) throw createGeocoderError(`answered with status ${response.status}`);
    const { data: places } = placeListSchema.safeParse(body);
    if (!places) throw createGeocoderError("reply is not a JSON array of places");
    return places.map(({ lat, lon, display_name: label }) => ({ lat, lon, label }));
  }

  private async sendSearchRequest(query: string): Promise<Response> {
    const { url: baseUrl, credentials } = splitCredentials(this.geocoderUrl);
    const url = new URL(baseUrl);
    if (!/\/search(\.php)?$/.test(url.pathname)) url.pathname = url.pathname.replace(/\/*$/, "/search");
    url.searchParams.set("q", query);
    url.searchParams.set("format", "json");
    url.searchParams.set("limit", String(MAX_RESULT_COUNT));
    const request = applyCredentials(url, credentials);
    try {
      return await this.outboundClient.sendRequest(request.url, {
        headers: request.headers,
        timeoutMs: TIMEOUT_MS,
      });
    } catch (error) {
      throw createGeocoderError(`request failed (${describeRequestFailure(error)})`);
    }
  }
}
