import type { PopoverProps } from "@mantine/core";

/** A tall dropdown that fits neither above nor below its target covers the target rather than overflow the window. */
export const TALL_DROPDOWN_MIDDLEWARES: PopoverProps["middlewares"] = {
  shift: { crossAxis: true, limiter: undefined },
};
