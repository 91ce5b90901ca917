import { networkInterfaces } from "node:os";
import { z } from "zod";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/cairnfield";

/** Printed by `npm run dev` once the server, the demo data and Metro are all available. */
export const READY_MESSAGE = "Cairnfield is running.";

export interface DevelopmentAddresses {
  lanAddress: string;
  serverPort: number;
  metroPort: number;
  tileSourcePort: number;
  vitePort: number;
  serverUrl: string;
  /** The server as a phone on the local network reaches it. */
  publicUrl: string;
  previewUrl: string;
}

const environmentSchema = z.object({
  PORT: z.coerce.number().default(4000),
  METRO_PORT: z.coerce.number().default(8081),
  TILE_SOURCE_PORT: z.coerce.number().default(4001),
  VITE_PORT: z.coerce.number().default(5173),
  LAN_ADDRESS: z.string().default(() => findLanAddress() ?? "localhost"),
});

function findLanAddress(): string | undefined {
  // A server that listens on loopback alone could not reach its own demo identity provider by the LAN.
  if (process.env.HOST === "127.0.0.1" || process.env.HOST === "localhost") return undefined;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address;
}

export function readDatabaseUrl(): string {
  return z.string().default(DEFAULT_DATABASE_URL).parse(process.env.DATABASE_URL);
}

export function readDevelopmentAddresses(): DevelopmentAddresses {
  const { PORT, METRO_PORT, TILE_SOURCE_PORT, VITE_PORT, LAN_ADDRESS } = environmentSchema.parse(process.env);
  return {
    lanAddress: LAN_ADDRESS,
    serverPort: PORT,
    metroPort: METRO_PORT,
    tileSourcePort: TILE_SOURCE_PORT,
    vitePort: VITE_PORT,
    serverUrl: `http://localhost:${PORT}`,
    publicUrl: `http://${LAN_ADDRESS}:${PORT}`,
    previewUrl: `http://localhost:${METRO_PORT}`,
  };
}
