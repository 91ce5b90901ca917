export const UNAUTHENTICATED_REPLY = { status: 401, body: { code: "unauthenticated" } };
export const NOT_FOUND_REPLY = { status: 404, body: { code: "not_found" } };
export const ID_TAKEN_REPLY = { status: 409, body: { code: "response_id_taken" } };
