/** The protocol between MapView and the page in mobile/map. Messages travel as JSON. */
import type { Category, County } from '@/api/generated/schema';
import type { Bounds } from '@/domain/countyOutlines';
import type { Coordinates } from '@/domain/distance';

export interface MapColors {
  land: string;
  neighborLand: string;
  urbanArea: string;
  water: string;
  road: string;
  interstate: string;
  boundary: string;
  label: string;
  minorLabel: string;
  /** The chosen county's outline and the user's position. */
  highlight: string;
  cluster: string;
  /** Icons, counts and the ring around a marker. */
  onMarker: string;
  pins: Record<Category, string>;
}

/** The heights at the top and bottom of the map that other views cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface PagePin extends Coordinates {
  id: string;
  category: Category;
}

/** Everything that the page draws. It holds no text from a resource. */
export interface MapScene {
  pins: PagePin[];
  selectedPinId: string | null;
  userPosition: Coordinates | null;
  county: County | null;
  /** The camera frames these bounds whenever `county` changes. */
  countyBounds: Bounds;
  insets: MapInsets;
  colors: MapColors;
  fontScale: number;
}

export type MapCommand =
  | { type: 'setScene'; scene: MapScene }
  | { type: 'zoomIn' }
  | { type: 'zoomOut' }
  | { type: 'centerOn'; center: Coordinates };

export type MapEvent =
  /** The page accepts commands from now on. */
  | { type: 'listening' }
  | { type: 'rendered' }
  | { type: 'failed' }
  | { type: 'selectPins'; pinIds: string[] };
