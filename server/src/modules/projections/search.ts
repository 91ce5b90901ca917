import { createRequire } from "node:module";
import type { EsriCoordinateSystem } from "@esri/proj-codes";
import MiniSearch from "minisearch";
import { findCoordinateSystem, getEsriAreaOfUse } from "./catalogue.ts";
import { getLongitudeSpan } from "./geometry.ts";
import type { Projection } from "./schemas.ts";

const MAX_RESULT_COUNT = 20;
const CODE_PATTERN = /^(?:(?:epsg|esri|wkid)[\s:]*)?(\d{1,9})$/i;
/** Esri's codes for other planets and moons, with three for the Earth that EPSG has since replaced. */
const EXTRATERRESTRIAL_WKID_PATTERN = /^1049\d\d$/;
const UNIT_NAMES: Record<string, string> = { Meter: "metre", Foot_US: "US survey foot" };
/** The catalogue abbreviates these in the names of areas. */
const AREA_SYNONYMS: Record<string, string> = {
  UK: "United Kingdom Great Britain",
  USA: "United States",
  UAE: "United Arab Emirates",
};

let searchIndex: MiniSearch | undefined;
const projectionsByWkid = new Map<number, Projection>();

function toProjection(entry: EsriCoordinateSystem): Projection {
  const unit = [...entry.wkt.matchAll(/UNIT\["([^"]+)"/g)].at(-1)?.[1] ?? "";
  return {
    wkid: entry.wkid,
    epsgCode: entry.authority === "EPSG" ? entry.wkid : null,
    name: entry.description,
    units: UNIT_NAMES[unit] ?? unit.replaceAll("_", " ").toLowerCase(),
    areaOfUse: getEsriAreaOfUse(entry),
    proj4: null,
  };
}

/** Searches Esri's catalogue, which includes EPSG's: gdal3.js can look a code up, but cannot list them. */
function listCurrentProjections(): Projection[] {
  const loadList: <Name extends string>(path: string) => Record<Name, EsriCoordinateSystem[]> = createRequire(
    import.meta.url,
  );
  const projected = loadList<"ProjectedCoordinateSystems">("@esri/proj-codes/pe_list_projcs.json");
  const geographic = loadList<"GeographicCoordinateSystems">("@esri/proj-codes/pe_list_geogcs.json");
  return [...projected.ProjectedCoordinateSystems, ...geographic.GeographicCoordinateSystems]
    .filter(
      ({ wkid, deprecated }) => deprecated === "no" && !EXTRATERRESTRIAL_WKID_PATTERN.test(String(wkid)),
    )
    .map(toProjection);
}

/** Ranks a national grid above the many local grids within it, and WGS 84 above older datums. */
function getRankBoost(wkid: number): number {
  const { name = "", areaOfUse } = projectionsByWkid.get(wkid) ?? {};
  const bounds = areaOfUse?.bounds;
  const squareDegrees = bounds ? getLongitudeSpan(bounds) * (bounds.north - bounds.south) : 0;
  return (1 + Math.log10(1 + squareDegrees)) * (/^WGS 1984|National Grid/.test(name) ? 1.5 : 1);
}

function createSearchIndex(): MiniSearch {
  const index = new MiniSearch({
    idField: "wkid",
    fields: ["name", "area"],
    searchOptions: { prefix: true, combineWith: "AND", boost: { name: 2 }, boostDocument: getRankBoost },
  });
  for (const projection of listCurrentProjections()) {
    projectionsByWkid.set(projection.wkid, projection);
    index.add({
      wkid: projection.wkid,
      // People write "WGS 84" and "NAD83" for the catalogue's "WGS 1984" and "NAD 1983".
      name: projection.name
        .replace(/^([A-Z]+) 19(\d\d)\b/, "$& $2 $1$2")
        .replace("StatePlane", "$& State Plane"),
      area: projection.areaOfUse?.name.replace(
        /^[A-Z]+\b/,
        (prefix) => `${prefix} ${AREA_SYNONYMS[prefix] ?? ""}`,
      ),
    });
  }
  return index;
}

/** Also finds an older or deprecated code, which a search by words leaves out. */
async function findByCode(query: string): Promise<Projection | undefined> {
  const wkid = Number(CODE_PATTERN.exec(query)?.[1]);
  const coordinateSystem = wkid > 0 && (await findCoordinateSystem(wkid));
  if (!coordinateSystem) return undefined;
  const { epsgCode, name, units, areaOfUse } = coordinateSystem;
  return { wkid, epsgCode, name, units, areaOfUse, proj4: null };
}

/** Leaves `proj4` null: GDAL needs seconds to derive it for a page of results. */
export async function searchProjections(query: string): Promise<Projection[]> {
  const codeMatch = await findByCode(query);
  if (codeMatch) return [codeMatch];
  searchIndex ??= createSearchIndex();
  const matches = searchIndex.search(query).slice(0, MAX_RESULT_COUNT);
  return matches.flatMap(({ id }) => projectionsByWkid.get(Number(id)) ?? []);
}
