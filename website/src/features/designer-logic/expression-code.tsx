import { listTokens } from "@cairnfield/form-engine/authoring";
import { Fragment, type ReactNode } from "react";
import classes from "./expression.module.css";

/** An expression in its syntax colours, for reading only. */
export function ExpressionCode({ source }: { source: string }): ReactNode {
  return (
    <code className={classes.code}>
      {listTokens(source).map(({ kind, text, from }, index, tokens) => (
        <Fragment key={from}>
          {source.slice(tokens[index - 1]?.to ?? 0, from)}
          <span className={classes[kind]}>{text}</span>
        </Fragment>
      ))}
    </code>
  );
}
