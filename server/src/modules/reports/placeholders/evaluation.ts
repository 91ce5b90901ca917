import { setImmediate } from "node:timers/promises";
import { ProblemError } from "../../../http/problem.ts";
import { BYTES_PER_MEGABYTE } from "../../../units.ts";
import type { BoundNode } from "./binding.ts";
import { evaluateCondition } from "./conditions.ts";
import type { FieldContext, ImageField } from "./fields.ts";
import type { PlaceholderValues, ReportImage } from "./template-tree.ts";

const MAX_STEP_COUNT = 200_000;
const MAX_TEXT_LENGTH = 20_000_000;
const MAX_IMAGE_MEGABYTES = 60;
const STEP_COUNT_PER_YIELD = 500;

/** Computes one document's values. Only the images that it shows are loaded. */
class TemplateEvaluator {
  private stepCount = 0;
  private textLength = 0;
  private imageBytes = 0;

  async evaluateNodes(
    nodes: BoundNode[],
    context: FieldContext,
    values: PlaceholderValues = new Map(),
  ): Promise<PlaceholderValues> {
    await this.countStep();
    for (const node of nodes) {
      await this.countStep();
      await this.evaluateNode(node, context, values);
    }
    return values;
  }

  private async evaluateNode(
    node: BoundNode,
    context: FieldContext,
    values: PlaceholderValues,
  ): Promise<void> {
    switch (node.type) {
      case "text": {
        const text = node.field.readText(context);
        this.textLength += text.length;
        values.set(node.placeholder, text);
        return;
      }
      case "image":
        values.set(node.placeholder, await this.readImage(node.field, context, node.sizeCm));
        return;
      case "condition": {
        const isMet = evaluateCondition(node, context);
        values.set(node.placeholder, isMet);
        if (isMet) await this.evaluateNodes(node.children, context, values);
        return;
      }
      case "loop": {
        // Two loops over one repeat share a key, so the second adds to the first one's maps.
        const earlierValue = values.get(node.placeholder);
        const iterations = Array.isArray(earlierValue) ? earlierValue : [];
        for (const [index, iteration] of node.field.listIterations(context).entries()) {
          iterations[index] = await this.evaluateNodes(node.children, iteration, iterations[index]);
        }
        values.set(node.placeholder, iterations);
      }
    }
  }

  private async readImage(
    field: ImageField,
    context: FieldContext,
    sizeCm: number,
  ): Promise<ReportImage | string> {
    if (this.imageBytes > MAX_IMAGE_MEGABYTES * BYTES_PER_MEGABYTE && field.hasImage(context)) {
      return `[Left out, because this report's pictures exceed ${MAX_IMAGE_MEGABYTES} MB]`;
    }
    const image = await field.readImage(context, sizeCm);
    if (typeof image !== "string") this.imageBytes += image.content.length;
    return image;
  }

  private async countStep(): Promise<void> {
    this.stepCount++;
    if (this.stepCount > MAX_STEP_COUNT || this.textLength > MAX_TEXT_LENGTH) {
      throw new ProblemError(
        "report_too_large",
        `report exceeds ${MAX_STEP_COUNT} filled placeholders or ${MAX_TEXT_LENGTH} characters`,
      );
    }
    if (this.stepCount % STEP_COUNT_PER_YIELD === 0) await setImmediate();
  }
}

export function evaluateTemplate(nodes: BoundNode[], context: FieldContext): Promise<PlaceholderValues> {
  return new TemplateEvaluator().evaluateNodes(nodes, context);
}

/** Values under which each block appears once. */
export function buildSampleValues(
  nodes: BoundNode[],
  values: PlaceholderValues = new Map(),
): PlaceholderValues {
  for (const node of nodes) {
    if (node.type === "loop") values.set(node.placeholder, [new Map()]);
    if (node.type === "condition") values.set(node.placeholder, true);
    if ("children" in node) buildSampleValues(node.children, values);
  }
  return values;
}
