import { notFound } from '@haulyard/core/contract/errors';
import { mapsApi } from '@haulyard/core/maps/api';
import { FONTS, glyphRange } from '@haulyard/geo/tiles/glyphs';
import { mapStyle } from '@haulyard/geo/tiles/style';
import { openRoute, type Route } from '../http/route';

const PROTOBUF = 'application/x-protobuf';
const FOR_GOOD = { 'cache-control': 'public, max-age=31536000, immutable' };

/** What MapLibre fetches. It holds only public map data, and the tracking page needs it without a sign-in. */
export const mapRoutes: Route[] = [
  openRoute(mapsApi.style, async ({ services, request }, { theme }) => {
    const { info } = services.maps.region();
    const { publicUrl } = services.config;
    // A proxy may not say that it took the request by HTTPS, and a phone on the office network has no public URL.
    const origin = publicUrl?.endsWith(`//${request.host}`)
      ? publicUrl
      : `${request.protocol}://${request.host}`;
    const style = mapStyle(theme, info, {
      tiles: `${origin}/maps/tiles/${info.id}/{z}/{x}/{y}`,
      glyphs: `${origin}/maps/fonts/{fontstack}/{range}`,
    });
    return { body: JSON.stringify(style), contentType: 'application/json' };
  }),

  openRoute(mapsApi.tile, async ({ services }, { build, z, x, y }) => {
    const { info, tiles } = services.maps.region();
    const tile = tiles.get(z, x, y);
    return {
      body: tile ?? Buffer.alloc(0),
      contentType: PROTOBUF,
      headers: { ...(tile && { 'content-encoding': 'gzip' }), ...(build === info.id && FOR_GOOD) },
    };
  }),

  openRoute(mapsApi.glyphs, async (_exchange, { font, range }) => {
    const first = Number.parseInt(range);
    if (first % 256 !== 0 || first > 0xff00) throw notFound('There is no such range of glyphs.');
    const body = await glyphRange(font === FONTS.bold ? 'bold' : 'regular', first);
    return { body, contentType: PROTOBUF, headers: FOR_GOOD };
  }),
];
