import {
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from "@mantine/core";

/** Each has `--cf-TONE` and `--cf-TONE-container` in `tokens.css`, and is a valid Mantine `color`. */
const TONES = ["primary", "neutral", "success", "warning", "error", "info"] as const;
export type Tone = (typeof TONES)[number];

const resolveVariantColors: VariantColorsResolver = (input) => {
  const tone = TONES.find((name) => name === (input.color ?? "primary"));
  if (!tone) return defaultVariantColorsResolver(input);
  const foreground = `var(--cf-${tone})`;
  const container = `var(--cf-${tone}-container)`;
  const border = "1px solid transparent";

  switch (input.variant) {
    case "filled": {
      const background = tone === "primary" ? "var(--cf-brand)" : foreground;
      const hover = `color-mix(in srgb, ${background}, var(--cf-text) 14%)`;
      return { background, hover, color: "var(--cf-on-brand)", border };
    }
    case "light": {
      const hover = `color-mix(in srgb, ${container}, ${foreground} 4%)`;
      return { background: container, hover, color: foreground, border };
    }
    case "subtle":
      return { background: "transparent", hover: container, color: foreground, border };
    case "outline":
      return {
        background: "transparent",
        hover: container,
        color: foreground,
        border: `1px solid ${foreground}`,
      };
    default:
      return defaultVariantColorsResolver(input);
  }
};

const SCHEME_VARIABLES = {
  "--mantine-color-body": "var(--cf-background)",
  "--mantine-color-text": "var(--cf-text)",
  "--mantine-color-bright": "var(--cf-text)",
  "--mantine-color-dimmed": "var(--cf-secondary-text)",
  "--mantine-color-placeholder": "var(--cf-secondary-text)",
  "--mantine-color-error": "var(--cf-error)",
  "--mantine-color-anchor": "var(--cf-brand)",
  "--mantine-color-default": "var(--cf-background)",
  "--mantine-color-default-hover": "var(--cf-tinted-background)",
  "--mantine-color-default-color": "var(--cf-text)",
  "--mantine-color-default-border": "var(--cf-control-border)",
  "--mantine-color-disabled": "var(--cf-neutral-container)",
  "--mantine-color-disabled-color": "var(--cf-secondary-text)",
  "--mantine-color-primary-filled": "var(--cf-brand)",
  "--mantine-color-primary-text": "var(--cf-brand)",
  "--mantine-color-primary-light": "var(--cf-primary-container)",
  "--mantine-color-primary-light-color": "var(--cf-primary)",
  "--mantine-primary-color-contrast": "var(--cf-on-brand)",
};

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: SCHEME_VARIABLES,
  dark: SCHEME_VARIABLES,
});

const CLOSE_BUTTON_PROPS = { "aria-label": "Close" };

export const theme = createTheme({
  primaryColor: "primary",
  primaryShade: { light: 6, dark: 3 },
  colors: {
    // prettier-ignore
    primary: ["#FEF6FB", "#FBE9F4", "#F5C2E1", "#FF7AC6", "#E352AB", "#C91A88", "#B8147C", "#A0116D", "#8A0E5E", "#7D0C56"],
    // prettier-ignore
    gray: ["#FAFAFA", "#F6F1F4", "#EFE9ED", "#F1DCE9", "#988590", "#7F6D78", "#65525E", "#4D3C47", "#35252F", "#22141D"],
    // prettier-ignore
    dark: ["#FFFFFF", "#D9CAD3", "#C4B1BC", "#7F6D78", "#3B2833", "#2A2227", "#1E171B", "#121212", "#1A1116", "#0B0B0B"],
  },
  black: "#22141D",
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: "pointer",
  defaultRadius: "md",
  radius: { xs: "6px", sm: "10px", md: "14px", lg: "16px", xl: "26px" },
  headings: {
    sizes: {
      h1: { fontSize: "1.5rem", lineHeight: "1.3", fontWeight: "700" },
      h2: { fontSize: "1rem", lineHeight: "1.4", fontWeight: "600" },
      h3: { fontSize: "0.875rem", lineHeight: "1.4", fontWeight: "600" },
    },
  },
  components: {
    ActionIcon: { defaultProps: { variant: "subtle", color: "neutral", size: 36 } },
    Checkbox: { defaultProps: { radius: 4, iconColor: "var(--cf-on-brand)" } },
    Radio: { defaultProps: { iconColor: "var(--cf-on-brand)" } },
    Switch: { defaultProps: { withThumbIndicator: false } },
    Menu: { defaultProps: { position: "bottom-end", shadow: "md", withInitialFocusPlaceholder: false } },
    Modal: {
      defaultProps: { centered: true, radius: "lg", padding: "lg", closeButtonProps: CLOSE_BUTTON_PROPS },
    },
    Drawer: { defaultProps: { position: "right", padding: "lg", closeButtonProps: CLOSE_BUTTON_PROPS } },
    Notification: { defaultProps: { closeButtonProps: CLOSE_BUTTON_PROPS } },
    Select: { defaultProps: { allowDeselect: false, checkIconPosition: "right" } },
    Tooltip: {
      defaultProps: { openDelay: 300, radius: "sm", events: { hover: true, focus: true, touch: false } },
    },
  },
});
