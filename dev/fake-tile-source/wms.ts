import escapeHtml from "escape-html";
import { z } from "zod";
import { PLAN_BOUNDS, PLAN_EXTENT, renderSurveyPlan } from "./survey-plan";
import { createGridViewport } from "./viewport";

export const WMS_LAYER_NAME = "survey_plan";
const CRS = "EPSG:27700";
const MAX_IMAGE_SIZE_PX = 4096;
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

export interface TypedContent {
  mime: string;
  content: Buffer | string;
}

const EXCEPTION_CODES_BY_PARAMETER: Record<string, string> = {
  REQUEST: "OperationNotSupported",
  CRS: "InvalidCRS",
  LAYERS: "LayerNotDefined",
  STYLES: "StyleNotDefined",
  FORMAT: "InvalidFormat",
};

const imageSizeSchema = z.coerce.number().int().min(1).max(MAX_IMAGE_SIZE_PX);
const getMapSchema = z.object({
  REQUEST: z.literal("GetMap"),
  VERSION: z.literal("1.3.0"),
  CRS: z.literal(CRS),
  LAYERS: z.literal(WMS_LAYER_NAME),
  STYLES: z.literal(""),
  FORMAT: z.enum(["image/png", "image/jpeg"]),
  // The axis order of EPSG:27700 is easting, northing.
  BBOX: z
    .string()
    .transform((text) => text.split(",").map(Number))
    .pipe(z.tuple([z.number(), z.number(), z.number(), z.number()]))
    .transform(([xmin, ymin, xmax, ymax]) => ({ xmin, ymin, xmax, ymax }))
    .refine(({ xmin, ymin, xmax, ymax }) => xmin < xmax && ymin < ymax, "minimum must be less than maximum"),
  WIDTH: imageSizeSchema,
  HEIGHT: imageSizeSchema,
  TRANSPARENT: z.stringbool().default(false),
  BGCOLOR: z
    .string()
    .regex(/^0x[\da-f]{6}$/i)
    .default("0xFFFFFF"),
});

function buildCapabilities(serviceUrl: string): TypedContent {
  const { xmin, ymin, xmax, ymax } = PLAN_EXTENT;
  const { west, south, east, north } = PLAN_BOUNDS;
  const resource = `<OnlineResource xlink:type="simple" xlink:href="${escapeHtml(serviceUrl)}?"/>`;
  const endpoint = `<DCPType><HTTP><Get>${resource}</Get></HTTP></DCPType>`;
  const content = `${XML_DECLARATION}
<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms" xmlns:xlink="http://www.w3.org/1999/xlink">
  <Service>
    <Name>WMS</Name>
    <Title>Alder Bay</Title>
    ${resource}
    <MaxWidth>${MAX_IMAGE_SIZE_PX}</MaxWidth>
    <MaxHeight>${MAX_IMAGE_SIZE_PX}</MaxHeight>
  </Service>
  <Capability>
    <Request>
      <GetCapabilities><Format>text/xml</Format>${endpoint}</GetCapabilities>
      <GetMap><Format>image/png</Format><Format>image/jpeg</Format>${endpoint}</GetMap>
    </Request>
    <Exception><Format>XML</Format></Exception>
    <Layer>
      <Name>${WMS_LAYER_NAME}</Name>
      <Title>Survey plan</Title>
      <CRS>${CRS}</CRS>
      <EX_GeographicBoundingBox>
        <westBoundLongitude>${west}</westBoundLongitude>
        <eastBoundLongitude>${east}</eastBoundLongitude>
        <southBoundLatitude>${south}</southBoundLatitude>
        <northBoundLatitude>${north}</northBoundLatitude>
      </EX_GeographicBoundingBox>
      <BoundingBox CRS="${CRS}" minx="${xmin}" miny="${ymin}" maxx="${xmax}" maxy="${ymax}"/>
    </Layer>
  </Capability>
</WMS_Capabilities>`;
  return { mime: "text/xml", content };
}

function buildExceptionReport({ issues }: z.ZodError): TypedContent {
  const exceptions = issues.map(({ path, message }) => {
    const parameterName = String(path[0]);
    const code = EXCEPTION_CODES_BY_PARAMETER[parameterName];
    const codeAttribute = code ? ` code="${code}"` : "";
    return `<ServiceException${codeAttribute}>${parameterName}: ${escapeHtml(message)}</ServiceException>`;
  });
  const content = `${XML_DECLARATION}
<ServiceExceptionReport version="1.3.0" xmlns="http://www.opengis.net/ogc">
  ${exceptions.join("\n  ")}
</ServiceExceptionReport>`;
  return { mime: "text/xml", content };
}

async function renderMap(request: z.output<typeof getMapSchema>): Promise<TypedContent> {
  const { BBOX, WIDTH, HEIGHT, FORMAT, TRANSPARENT, BGCOLOR } = request;
  const image = renderSurveyPlan(createGridViewport(BBOX, WIDTH, HEIGHT));
  const isPng = FORMAT === "image/png";
  if (!TRANSPARENT || !isPng) image.flatten({ background: BGCOLOR.replace(/0x/i, "#") });
  return { mime: FORMAT, content: await image.toFormat(isPng ? "png" : "jpeg").toBuffer() };
}

/** Answers a WMS 1.3.0 request. As with most such servers, an exception report is sent with status 200. */
export async function handleWmsRequest(url: URL): Promise<TypedContent> {
  // Parameter names are case-insensitive, and their values are not.
  const parameters = Object.fromEntries(
    [...url.searchParams].map(([name, value]) => [name.toUpperCase(), value]),
  );
  if (parameters.REQUEST === "GetCapabilities") return buildCapabilities(url.origin + url.pathname);
  const result = getMapSchema.safeParse(parameters);
  return result.success ? renderMap(result.data) : buildExceptionReport(result.error);
}
