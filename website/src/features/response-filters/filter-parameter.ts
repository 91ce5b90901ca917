/** The search parameter that holds the filter. */
export const FILTER_PARAMETER = "filter";
