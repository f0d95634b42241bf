import { colors, mapColors } from "./palette.js";

/** Tiles are cut down to this zoom. Closer views enlarge them. */
export const MAX_TILE_ZOOM = 14;

const CREDIT = '© <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> contributors';

/** Line widths in pixels at zoom 14, in the order of painting. */
const roadWidths = { street: 1, road: 2, highway: 3 };

const lettering = (size, weight, fill = mapColors.label) => ({
  font: `${weight} ${size}px system-ui, sans-serif`,
  fill,
  stroke: mapColors.land,
  width: 1.5,
  lineHeight: 1.25
});

/**
 * The options for protomaps-leaflet's `leafletLayer`. The caller hands in that library's symbolizer
 * classes: `leafletLayer(mapLayerOptions(apiUrl, protomaps))`.
 */
export function mapLayerOptions(apiUrl, symbolizers) {
  const { PolygonSymbolizer, LineSymbolizer, CenteredTextSymbolizer, LineLabelSymbolizer } = symbolizers;
  const fill = (dataLayer) => ({
    dataLayer,
    symbolizer: new PolygonSymbolizer({ fill: mapColors[dataLayer] })
  });
  const stroke = ([dataLayer, width]) => ({
    dataLayer,
    symbolizer: new LineSymbolizer({
      color: mapColors[dataLayer],
      width: (zoom) => width * Math.max(0.4, (zoom > 14 ? 1.55 : 1.25) ** (zoom - 14)),
      lineCap: "round",
      lineJoin: "round"
    })
  });
  const atPoint = (dataLayer, style, zooms) => ({
    dataLayer,
    symbolizer: new CenteredTextSymbolizer(style),
    ...zooms
  });
  const alongLine = (dataLayer, minzoom) => ({
    dataLayer,
    symbolizer: new LineLabelSymbolizer({ ...lettering(10, 400), offset: 4, repeatDistance: 400 }),
    minzoom
  });

  return {
    url: `${apiUrl}/tiles/{z}/{x}/{y}.mvt`,
    maxDataZoom: MAX_TILE_ZOOM,
    attribution: CREDIT,
    backgroundColor: mapColors.land,
    paintRules: [...["park", "water"].map(fill), ...Object.entries(roadWidths).map(stroke)],
    labelRules: [
      atPoint("town", lettering(13, 600, colors.soft), { maxzoom: 13 }),
      atPoint("locality", lettering(11, 600), { maxzoom: 16 }),
      alongLine("highway", 15),
      atPoint("landmark", lettering(10, 400)),
      alongLine("road", 16),
      alongLine("street", 17)
    ]
  };
}
