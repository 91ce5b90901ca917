import axios, { AxiosError, isAxiosError } from "axios";
import { z } from "zod";
import type { DeviceServices } from "@/lib/device/device-services";
import { RequestError, type RequestFailure } from "./request-failure";
import { createUploadAdapter, type MultipartBody } from "./upload-adapter";

const DEFAULT_TIMEOUT_MS = 30_000;

/** Passed with each request, so that a token is only ever sent to the portal that issued it. */
export interface PortalConnection {
  baseUrl: string;
  token?: string;
}

/** A null value is omitted. */
type QueryParameters = Record<string, string | null>;

interface ApiRequest<Reply> {
  method: "GET" | "POST" | "PUT";
  path: string;
  queryParameters?: QueryParameters;
  body?: unknown;
  multipartBody?: MultipartBody;
  replySchema: z.ZodType<Reply>;
  /** With `multipartBody` this limits the time without progress, and otherwise the whole request. */
  timeoutMs?: number;
}

interface BinaryRequest {
  path: string;
  queryParameters: QueryParameters;
  signal: AbortSignal;
}

export interface ApiClient {
  /** Rejects with a `RequestError` unless the reply is 2xx and matches `replySchema`. */
  sendRequest: <Reply>(connection: PortalConnection, request: ApiRequest<Reply>) => Promise<Reply>;
  /** Resolves to the body of a 2xx reply to GET, or to null for 204. Otherwise rejects with a `RequestError`. */
  fetchBytes: (connection: PortalConnection, request: BinaryRequest) => Promise<Uint8Array | null>;
}

const problemSchema = z.object({
  code: z.string(),
  errors: z.array(z.object({ path: z.object({ name: z.string() }) })).optional(),
});
const retryAfterSchema = z.coerce.number().positive();

function getRequestFailure({ code, response }: AxiosError): RequestFailure {
  if (code === AxiosError.ETIMEDOUT) return { kind: "timeout" };
  if (!response?.status) return { kind: "network" };
  // An error page from a proxy has a status and no problem document.
  const problem = problemSchema.safeParse(response.data).data;
  return {
    kind: "http",
    status: response.status,
    code: problem?.code,
    retryAfterSeconds: retryAfterSchema.safeParse(response.headers["retry-after"]).data,
    questionNames: problem?.errors?.map((error) => error.path.name),
  };
}

export function getAuthorizationHeaders({ token }: PortalConnection): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createApiClient(
  device: Pick<DeviceServices, "httpAdapter" | "uploadFile" | "clock">,
): ApiClient {
  const httpClient = axios.create({ transitional: { clarifyTimeoutError: true } });
  httpClient.interceptors.response.use(null, (error: unknown) => {
    throw isAxiosError(error) ? new RequestError(getRequestFailure(error)) : error;
  });

  return {
    sendRequest: async (connection, request) => {
      const response = await httpClient.request<unknown>({
        adapter: request.multipartBody
          ? createUploadAdapter(device, request.multipartBody)
          : device.httpAdapter,
        baseURL: connection.baseUrl,
        url: request.path,
        params: request.queryParameters,
        method: request.method,
        data: request.body,
        headers: getAuthorizationHeaders(connection),
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      });
      const reply = request.replySchema.safeParse(response.data);
      if (!reply.success) throw new RequestError({ kind: "unexpected_reply" });
      return reply.data;
    },
    fetchBytes: async (connection, { path, queryParameters, signal }) => {
      const { status, data } = await httpClient.get<ArrayBuffer>(path, {
        adapter: device.httpAdapter,
        baseURL: connection.baseUrl,
        params: queryParameters,
        headers: { ...getAuthorizationHeaders(connection), Accept: "*/*" },
        responseType: "arraybuffer",
        timeout: DEFAULT_TIMEOUT_MS,
        signal,
      });
      return status === 204 ? null : new Uint8Array(data);
    },
  };
}
