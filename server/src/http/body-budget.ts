import { Semaphore } from "async-mutex";
import type { Request } from "express";
import { BYTES_PER_MEGABYTE } from "../units.ts";
import { getIpAddress } from "./authentication.ts";

/** The largest body that any route holds in memory. */
const BUDGET_BYTES = 50 * BYTES_PER_MEGABYTE;
/** An idle connection buffers as much, so delaying a smaller body would save nothing. */
const MAX_UNCOUNTED_BYTES = 64 * 1024;

/** A chunked or compressed body can be as large as the route allows. */
function estimateBodyBytes(request: Request, maxBodyBytes: number): number {
  const isSizeUnknown = request.get("Transfer-Encoding") ?? request.get("Content-Encoding");
  return isSizeUnknown ? maxBodyBytes : Math.min(Number(request.get("Content-Length") ?? 0), maxBodyBytes);
}

/** Bounds the request bodies that one IP address has in memory. Its other large requests wait, unread. */
export class BodyBudget {
  private readonly semaphoresByIpAddress = new Map<string, Semaphore>();

  /** `maxBodyBytes` is the most that `handleRequest` reads into memory. */
  async runRequest(
    request: Request,
    maxBodyBytes: number,
    handleRequest: () => Promise<void>,
  ): Promise<void> {
    const bodyBytes = estimateBodyBytes(request, maxBodyBytes);
    if (bodyBytes <= MAX_UNCOUNTED_BYTES) return handleRequest();

    const ipAddress = getIpAddress(request);
    const semaphore = this.semaphoresByIpAddress.get(ipAddress) ?? new Semaphore(BUDGET_BYTES);
    this.semaphoresByIpAddress.set(ipAddress, semaphore);
    const weight = Math.min(bodyBytes, BUDGET_BYTES);
    try {
      // Smallest first, so that a response never waits behind a definition that waits for a stalled client.
      await semaphore.runExclusive(handleRequest, { weight, priority: -weight });
    } finally {
      if (semaphore.getValue() === BUDGET_BYTES) this.semaphoresByIpAddress.delete(ipAddress);
    }
  }
}
