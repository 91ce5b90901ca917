import type { FunctionTable } from "./function-definition.ts";

const PROPERTY_NAMES = ["username", "deviceid"];

export const LOOKUP_FUNCTIONS: FunctionTable = {
  pulldata: {
    arity: [4, 4],
    evaluate: (args, environment) =>
      environment.readTableCell(args.getText(0), args.getText(1), args.getText(2), args.getText(3)),
  },
  property: {
    arity: [1, 1],
    readsContext: true,
    findArgumentError: ([nameNode]) =>
      nameNode?.kind === "literal" && PROPERTY_NAMES.includes(String(nameNode.value))
        ? undefined
        : "the argument must be 'username' or 'deviceid'",
    evaluate: (args, { context }) =>
      (args.getText(0) === "username" ? context.username : context.deviceId) ?? "",
  },
};
