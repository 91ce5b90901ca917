import { Button } from "@mantine/core";
import type { ReactNode } from "react";

interface CreateReportButtonProps {
  responseId: string;
}

export function CreateReportButton({ responseId }: CreateReportButtonProps): ReactNode {
  return (
    <Button component="a" variant="default" href={`/responses/${responseId}/report`}>
      Create report
    </Button>
  );
}
