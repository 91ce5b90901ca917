import type { DefinitionIssue } from "../definition/issue.ts";
import { parseExpression } from "../expressions/parser.ts";
import { listNamedNodes } from "../expressions/syntax-tree.ts";
import { analyzeExpression } from "./analyze-expression.ts";
import type { CompiledExpression } from "./compiled-survey.ts";
import { findNodeIssue, type ExpressionIssue, type ExpressionSite } from "./expression-checks.ts";

/** Returns undefined when `source` is blank or invalid. Appends whatever is invalid to `issues`. */
export function compileExpression(
  source: string,
  site: ExpressionSite,
  issues: DefinitionIssue[],
): CompiledExpression | undefined {
  if (source.trim() === "") return undefined;
  const result = parseExpression(source);
  if (result.status === "invalid") {
    issues.push(locateIssue(result.error, site));
    return undefined;
  }
  const { root } = result;
  // XLSForm demands a calculation on every calculate, so authors write "." to mean none.
  if (site.field === "calculation" && root.kind === "current") return undefined;
  if (site.field === "trigger" && root.kind !== "reference") {
    const message = "trigger must be one reference, such as ${name}";
    issues.push(locateIssue({ code: "invalid_value", message, position: 0 }, site));
    return undefined;
  }

  const namedNodes = listNamedNodes(root);
  const previousIssueCount = issues.length;
  namedNodes.forEach((node) => {
    const issue = findNodeIssue(node, site);
    if (issue) issues.push(locateIssue(issue, site));
  });
  return issues.length === previousIssueCount ? analyzeExpression(root, namedNodes, site) : undefined;
}

function locateIssue({ code, message, position }: ExpressionIssue, site: ExpressionSite): DefinitionIssue {
  return { code, message, questionName: site.question?.name, field: site.field, position };
}
