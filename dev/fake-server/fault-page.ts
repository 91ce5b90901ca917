import express, { Router } from "express";
import { z } from "zod";
import type { FakeServer } from "./fake-server";
import { FAULT_DESCRIPTIONS, FAULTS, type Fault } from "./faults";

export const FAULT_PAGE_PATH = "/fault";

const faultFormSchema = z.object({ fault: z.enum(FAULTS) });

function renderFaultPage(currentFault: Fault): string {
  const buttons = FAULTS.map((fault) => {
    const isPressed = String(fault === currentFault);
    return `<button name="fault" value="${fault}" aria-pressed="${isPressed}">${FAULT_DESCRIPTIONS[fault]}</button>`;
  });
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Cairnfield fake server</title>
  <style>
    body { max-width: 32rem; margin: 10vh auto; padding: 0 20px; font: 1rem/1.5 system-ui, sans-serif; }
    button { width: 100%; margin-bottom: 8px; padding: 12px 16px; font: inherit; text-align: start;
      background: none; border: 1px solid GrayText; border-radius: 12px; cursor: pointer; }
    button[aria-pressed="true"] { color: Canvas; background: CanvasText; font-weight: 600; }
  </style>
  <h1>Cairnfield fake server</h1>
  <p>Choose a fault. It applies from the app's next request.</p>
  <form method="post">${buttons.join("")}</form>
</html>`;
}

/** Serves the page that shows and sets `server.fault`. No fault affects the page itself. */
export function createFaultPageRouter(server: FakeServer): Router {
  return Router()
    .get(FAULT_PAGE_PATH, (_request, response) => response.send(renderFaultPage(server.fault)))
    .post(FAULT_PAGE_PATH, express.urlencoded(), (request, response) => {
      const form = faultFormSchema.safeParse(request.body);
      if (form.success) {
        server.fault = form.data.fault;
        response.redirect(303, FAULT_PAGE_PATH);
      } else {
        response.status(422).type("text").send(z.prettifyError(form.error));
      }
    });
}
