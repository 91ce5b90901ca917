import { Box, Text } from "@mantine/core";
import { Fragment, type ReactNode } from "react";

/** Short facts with dots between them. A line breaks between two facts rather than inside one. */
export function MetadataText({ parts }: { parts: string[] }): ReactNode {
  return (
    <Text span display="block" size="xs" c="dimmed">
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && " "}
          <Box component="span" display="inline-block" maw="100%">
            {index < parts.length - 1 ? `${part} ·` : part}
          </Box>
        </Fragment>
      ))}
    </Text>
  );
}
