import type { DatasetTable } from "../datasets/dataset.ts";
import type { Extent } from "./extent-queries.ts";
import type { Feed } from "./feed.ts";
import {
  CSV_MEDIA_TYPE,
  GEOJSON_MEDIA_TYPE,
  JSON_MEDIA_TYPE,
  JSON_SCHEMA_MEDIA_TYPE,
  OPENAPI_MEDIA_TYPE,
  XML_MEDIA_TYPE,
  type Collection,
  type CollectionList,
  type Conformance,
  type LandingPage,
  type Link,
} from "./ogc-schemas.ts";
import { encodeRowCursor, type RowKey } from "./row-key.ts";

export const CONFORMANCE: Conformance = {
  conformsTo: [
    "http://www.opengis.net/spec/ogcapi-features-1/1.0/conf/core",
    "http://www.opengis.net/spec/ogcapi-features-1/1.0/conf/geojson",
    "http://www.opengis.net/spec/ogcapi-features-1/1.0/conf/oas30",
    // QGIS reads a collection's schema only if this is listed.
    "http://www.opengis.net/spec/ogcapi-features-5/1.0/conf/schemas",
  ],
};

export function getCollectionUrl(feed: Feed, table: DatasetTable): string {
  return `${feed.url}/collections/${encodeURIComponent(table.name)}`;
}

export function buildLandingPage({ url, dataset }: Feed): LandingPage {
  return {
    title: dataset.title,
    links: [
      { rel: "self", type: JSON_MEDIA_TYPE, href: url },
      { rel: "service-desc", type: OPENAPI_MEDIA_TYPE, href: `${url}/api` },
      { rel: "conformance", type: JSON_MEDIA_TYPE, href: `${url}/conformance` },
      { rel: "data", type: JSON_MEDIA_TYPE, href: `${url}/collections` },
    ],
  };
}

export function buildCollection(feed: Feed, table: DatasetTable, extent: Extent): Collection {
  const { area, firstReceivedAt } = extent;
  const url = getCollectionUrl(feed, table);
  const csvUrl = `${feed.url}/tables/${encodeURIComponent(table.name)}.csv`;
  return {
    id: table.name,
    title: table.label,
    itemType: "feature",
    extent: {
      spatial: area && { bbox: [[area.west, area.south, area.east, area.north]] },
      temporal: firstReceivedAt ? { interval: [[firstReceivedAt.toISOString(), null]] } : undefined,
    },
    links: [
      { rel: "self", type: JSON_MEDIA_TYPE, href: url },
      { rel: "items", type: GEOJSON_MEDIA_TYPE, href: `${url}/items` },
      { rel: "enclosure", type: CSV_MEDIA_TYPE, href: csvUrl },
      {
        rel: "http://www.opengis.net/def/rel/ogc/1.0/schema",
        type: JSON_SCHEMA_MEDIA_TYPE,
        href: `${url}/schema`,
      },
      // A relation's case is insignificant (RFC 8288), but GDAL 3.6 matches only this spelling.
      { rel: "describedBy", type: XML_MEDIA_TYPE, href: `${url}/schema.xsd` },
    ],
  };
}

export function buildCollectionList(feed: Feed, collections: Collection[]): CollectionList {
  return { links: [{ rel: "self", type: JSON_MEDIA_TYPE, href: `${feed.url}/collections` }], collections };
}

/** `search` is the request's query string, with its question mark. */
export function buildPageLinks(
  feed: Feed,
  table: DatasetTable,
  search: string,
  nextCursor: RowKey | undefined,
): Link[] {
  const url = new URL(`${getCollectionUrl(feed, table)}/items${search}`);
  const selfLink = { rel: "self", type: GEOJSON_MEDIA_TYPE, href: url.href };
  if (!nextCursor) return [selfLink];
  url.searchParams.delete("offset");
  url.searchParams.set("cursor", encodeRowCursor(nextCursor));
  return [selfLink, { rel: "next", type: GEOJSON_MEDIA_TYPE, href: url.href }];
}

export function buildFeatureLinks(feed: Feed, table: DatasetTable, rowId: string): Link[] {
  const url = getCollectionUrl(feed, table);
  return [
    { rel: "self", type: GEOJSON_MEDIA_TYPE, href: `${url}/items/${encodeURIComponent(rowId)}` },
    { rel: "collection", type: JSON_MEDIA_TYPE, href: url },
  ];
}
