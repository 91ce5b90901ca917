import type { EsriCoordinateSystem } from "@esri/proj-codes";
import { z } from "zod";
import type { CoordinateSystem } from "./coordinate-system.ts";
import { readDefinitionInfo } from "./gdal.ts";

const horizontalSystemSchema = z.object({
  type: z.enum(["ProjectedCRS", "GeographicCRS"]),
  coordinate_system: z.object({
    axis: z.tuple(
      [
        z.object({
          unit: z.union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)]),
        }),
      ],
      z.unknown(),
    ),
  }),
});

const compoundSystemSchema = z
  .object({ components: z.tuple([horizontalSystemSchema], z.unknown()) })
  .transform(({ components }) => components[0]);

const usageSchema = z.object({
  area: z.string(),
  bbox: z.object({
    west_longitude: z.number(),
    south_latitude: z.number(),
    east_longitude: z.number(),
    north_latitude: z.number(),
  }),
});

/** Fails for an unknown code, and for a vertical, geocentric or non-terrestrial system. */
const definitionInfoSchema = z.object({
  coordinateSystem: z.object({ dataAxisToSRSAxisMapping: z.array(z.int()) }),
  // Present only when GDAL has a transformation to WGS 84.
  wgs84Extent: z.object({}),
  stac: z.object({
    "proj:projjson": z.looseObject({
      name: z.string(),
      id: z.object({ authority: z.string(), code: z.unknown() }).optional(),
      usages: z.array(z.unknown()).optional(),
    }),
  }),
});

function parseAreaOfUse(usage: unknown): CoordinateSystem["areaOfUse"] {
  const { data } = usageSchema.safeParse(usage);
  if (!data) return null;
  const {
    west_longitude: west,
    south_latitude: south,
    east_longitude: east,
    north_latitude: north,
  } = data.bbox;
  return { name: data.area, bounds: { west, south, east, north } };
}

async function describeDefinition(definition: string): Promise<CoordinateSystem | undefined> {
  const { data: info } = definitionInfoSchema.safeParse(await readDefinitionInfo(definition));
  if (!info) return undefined;
  const projJson = info.stac["proj:projjson"];
  const { data: horizontalSystem } = horizontalSystemSchema.or(compoundSystemSchema).safeParse(projJson);
  if (!horizontalSystem) return undefined;
  return {
    definition,
    name: projJson.name,
    epsgCode: projJson.id?.authority === "EPSG" ? Number(projJson.id.code) : null,
    units: horizontalSystem.coordinate_system.axis[0].unit,
    areaOfUse: parseAreaOfUse(projJson.usages?.[0] ?? projJson),
    isGeographic: horizontalSystem.type === "GeographicCRS",
    isNorthingFirst: info.coordinateSystem.dataAxisToSRSAxisMapping[0] === 2,
  };
}

export function getEsriAreaOfUse({
  extent: [area] = [],
}: EsriCoordinateSystem): CoordinateSystem["areaOfUse"] {
  if (!area) return null;
  // The catalogue writes the degree sign as a tilde.
  const name = area.areaname.replaceAll("~", "°");
  return { name, bounds: { west: area.llon, south: area.slat, east: area.rlon, north: area.nlat } };
}

/** For a code that is newer than GDAL's database. */
async function describeEsriEntry(entry: EsriCoordinateSystem): Promise<CoordinateSystem | undefined> {
  const coordinateSystem = await describeDefinition(entry.wkt);
  if (!coordinateSystem) return undefined;
  return {
    ...coordinateSystem,
    epsgCode: entry.authority === "EPSG" ? entry.latestWkid : null,
    areaOfUse: getEsriAreaOfUse(entry),
    // Esri's first WKT dialect has no axes.
    isNorthingFirst: /AXIS\["[^"]*",north,ORDER\[1\]\](?!.*ORDER\[1\])/.test(entry.wkt2 ?? ""),
  };
}

export async function findCoordinateSystem(wkid: number): Promise<CoordinateSystem | undefined> {
  const { lookup } = await import("@esri/proj-codes");
  const esriEntry = lookup(wkid);
  const code = esriEntry?.latestWkid ?? wkid;
  return (
    (await describeDefinition(`EPSG:${code}`)) ??
    (await describeDefinition(`ESRI:${code}`)) ??
    (esriEntry && (await describeEsriEntry(esriEntry)))
  );
}

export async function findCoordinateSystemByWkt(wkt: string): Promise<CoordinateSystem | undefined> {
  // GDAL would also take a file name or a URL as a definition.
  return /^(PROJ|GEOG)CR?S\[/.test(wkt) ? describeDefinition(wkt) : undefined;
}
