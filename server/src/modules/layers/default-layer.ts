export const DEFAULT_LAYER_ID = "default";
