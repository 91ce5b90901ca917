export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/cairnfield";

/** Printed by `npm run dev` once the server, the demo data and Metro are all available. */
export const READY_MESSAGE = "Cairnfield is running.";
