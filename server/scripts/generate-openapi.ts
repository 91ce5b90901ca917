import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../src/http/openapi.ts";
import { routes } from "../src/routes.ts";

const document = createOpenApiDocument(routes);
await writeFile(new URL("../openapi.json", import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
