export const WEBSITE_PATH = "/admin";
export const WEBSITE_SSO_PATH = `${WEBSITE_PATH}/sso`;
export const SET_PASSWORD_PATH = `${WEBSITE_PATH}/set-password`;
/** A public code follows it. */
export const PUBLIC_FORM_PATH_PREFIX = "/s/";
