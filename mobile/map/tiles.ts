import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

import archiveBytes from './northCarolina.pmtiles';

const ARCHIVE_KEY = 'north-carolina';

export const TILES_URL = `pmtiles://${ARCHIVE_KEY}`;

/** Serves TILES_URL from the archive that is embedded in the page. */
export function registerTileProtocol(): void {
  const protocol = new Protocol();
  protocol.add(
    new PMTiles({
      getKey: () => ARCHIVE_KEY,
      getBytes: async (offset, length) => ({
        data: archiveBytes.slice(offset, offset + length).buffer,
      }),
    }),
  );
  addProtocol('pmtiles', protocol.tile);
}
