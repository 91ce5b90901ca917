import { once } from "node:events";
import { MAX_RESPONSE_BYTES } from "@cairnfield/form-engine";
import cors from "cors";
import express, { type Request, type Response } from "express";
import multer from "multer";
import type { FakeServer } from "./fake-server";
import { createFaultPageRouter } from "./fault-page";

type ParsedRequest = Request<unknown, unknown, object | undefined>;

async function forwardRequest(server: FakeServer, request: ParsedRequest, response: Response): Promise<void> {
  const reply = await server.handleRequest({
    method: request.method,
    url: `${request.protocol}://${request.host}${request.originalUrl}`,
    token: request.get("Authorization")?.replace("Bearer ", ""),
    body: request.file ? { ...request.body, file: request.file.buffer } : request.body,
  });
  if (reply)
    response
      .status(reply.status)
      .set(reply.headers ?? {})
      .send(reply.body);
  else request.socket.destroy();
}

/** Serves `server` and its fault page over HTTP. Resolves to a function that stops serving. */
export async function startHttpServer(server: FakeServer, host: string, port: number): Promise<() => void> {
  const httpServer = express()
    .use(createFaultPageRouter(server))
    .use(cors(), express.json({ limit: MAX_RESPONSE_BYTES }), multer().single("file"))
    .use((request: ParsedRequest, response: Response) => forwardRequest(server, request, response))
    .listen(port, host);
  await once(httpServer, "listening");
  return () => httpServer.close().closeAllConnections();
}
