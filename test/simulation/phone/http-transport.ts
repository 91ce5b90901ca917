import { once } from "node:events";
import { request as createRequest, type ClientRequest, type IncomingMessage } from "node:http";
import { text } from "node:stream/consumers";
import type { UploadReply } from "@/lib/device/file-uploader";

export interface HttpRequest {
  method: string;
  url: string;
  authorization: string | undefined;
  contentType: string;
  body: Buffer;
}

export type HttpReply = UploadReply;

function openRequest({ method, url, authorization, contentType, body }: HttpRequest): ClientRequest {
  const headers = { "content-type": contentType, "content-length": body.length };
  return createRequest(url, { method, headers: authorization ? { ...headers, authorization } : headers });
}

export async function sendRequest(request: HttpRequest): Promise<HttpReply> {
  const reply = await new Promise<IncomingMessage>((resolve, reject) => {
    openRequest(request).on("response", resolve).on("error", reject).end(request.body);
  });
  const headers = Object.entries(reply.headers).map(([name, value]) => [name, String(value)]);
  return { status: Number(reply.statusCode), headers: Object.fromEntries(headers), body: await text(reply) };
}

/** Writes `bodyFraction` of the body to the server and then closes the socket. */
export async function sendTruncatedRequest(request: HttpRequest, bodyFraction: number): Promise<void> {
  const clientRequest = openRequest(request);
  const sentBytes = Math.floor(request.body.length * bodyFraction);
  clientRequest.write(request.body.subarray(0, sentBytes), () => clientRequest.destroy());
  await once(clientRequest, "error");
}
