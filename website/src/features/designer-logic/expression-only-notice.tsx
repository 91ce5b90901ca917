import { Button, Stack } from "@mantine/core";
import type { ReactNode } from "react";
import { Notice } from "~/components/notice";
import { ExpressionCode } from "./expression-code";

interface ExpressionOnlyNoticeProps {
  source: string;
  /** What the expression cannot be shown as, such as "rules". */
  guidedNoun: string;
  onClear: () => void;
}

export function ExpressionOnlyNotice({ source, guidedNoun, onClear }: ExpressionOnlyNoticeProps): ReactNode {
  return (
    <Stack gap={8}>
      <ExpressionCode source={source} />
      <Notice
        tone="info"
        action={
          <Button variant="default" size="xs" onClick={onClear}>
            Clear and start again
          </Button>
        }
      >
        This cannot be shown as {guidedNoun}. It is kept as it is, and you can edit it under Expression.
      </Notice>
    </Stack>
  );
}
