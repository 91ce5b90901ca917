import type { TileAddress } from "../fake-tile-source/tile-address";
import type { FakeReply, Schemas } from "./messages";
import { FakeProblem } from "./problem";

const WEB_MERCATOR_WKID = 3857;
const MAX_RESULT_COUNT = 10;

export interface FakeLayer extends Omit<Schemas["MapLayer"], "url"> {
  isPublic: boolean;
  /** Resolves to a PNG, or to undefined when the tile has nothing to draw. */
  renderTile: (address: TileAddress) => Promise<Buffer | undefined>;
}

export interface FakeWebMap extends Pick<Schemas["SurveyMap"], "projectionWkid" | "bookmarks"> {
  id: string;
  /** Bottom first. */
  layers: FakeLayer[];
}

/** A signed-in user, or the holder of the code of a public survey whose map is `webMapId`. */
export type MapViewer = { kind: "user" } | { kind: "public"; webMapId: string | null };

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

/** The organization's web maps and its address list. */
export class FakeMapStore {
  readonly webMaps: FakeWebMap[] = [];
  addressList: { addresses: Schemas["GeocodeResult"][]; isPublic: boolean } = {
    addresses: [],
    isPublic: false,
  };

  /** `origin` is this server's, for the layers' tile URLs. */
  getSurveyMap(viewer: MapViewer, webMapId: string | null, origin: string): Schemas["SurveyMap"] {
    const webMap = this.webMaps.find(({ id }) => id === webMapId);
    const layers = webMap ? this.listVisibleLayers(viewer, webMap) : [];
    return {
      id: webMapId,
      projectionWkid: webMap?.projectionWkid ?? WEB_MERCATOR_WKID,
      layers: layers.map(({ isPublic: _isPublic, renderTile: _renderTile, ...layer }) => ({
        ...layer,
        url: `${origin}/layers/${layer.id}/tiles/{z}/{x}/{y}`,
      })),
      bookmarks: webMap?.bookmarks ?? [],
      hasAddressSearch: this.listVisibleAddresses(viewer).length > 0,
    };
  }

  async getTile(viewer: MapViewer, layerId: string, address: TileAddress): Promise<FakeReply<Buffer>> {
    const layer = this.webMaps
      .flatMap((webMap) => this.listVisibleLayers(viewer, webMap))
      .find(({ id }) => id === layerId);
    if (!layer) throw new FakeProblem("not_found", `layer ${layerId} not found`);
    const isInZoomRange = address.z >= layer.minZoom && address.z <= layer.maxZoom;
    const content = isInZoomRange ? await layer.renderTile(address) : undefined;
    return content
      ? { status: 200, headers: { "content-type": "image/png" }, body: content }
      : { status: 204 };
  }

  /** An address matches when each word of `query` begins one of its words. */
  searchAddresses(viewer: MapViewer, query: string): Schemas["GeocodeResult"][] {
    const queryWords = splitWords(query);
    if (queryWords.length === 0) return [];
    return this.listVisibleAddresses(viewer)
      .filter(({ label }) =>
        queryWords.every((prefix) => splitWords(label).some((word) => word.startsWith(prefix))),
      )
      .slice(0, MAX_RESULT_COUNT);
  }

  private listVisibleLayers(viewer: MapViewer, { id, layers }: FakeWebMap): FakeLayer[] {
    return layers.filter(({ isPublic }) => viewer.kind === "user" || (isPublic && viewer.webMapId === id));
  }

  private listVisibleAddresses(viewer: MapViewer): Schemas["GeocodeResult"][] {
    return viewer.kind === "user" || this.addressList.isPublic ? this.addressList.addresses : [];
  }
}
