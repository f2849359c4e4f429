import {
  mdiBriefcaseOutline,
  mdiBus,
  mdiHeartPulse,
  mdiHomeOutline,
  mdiScaleBalance,
  mdiSchoolOutline,
  mdiSproutOutline,
  mdiWalletOutline,
} from '@mdi/js';

import type { Category } from '@/api/generated/schema';

export const MARKER_PIXEL_RATIO = 3;

/** The SVG paths of the icons named in components/categoryIcons.ts. */
export const CATEGORY_ICON_PATHS: Record<Category, string> = {
  employment: mdiBriefcaseOutline,
  housing: mdiHomeOutline,
  health: mdiHeartPulse,
  education: mdiSchoolOutline,
  legal: mdiScaleBalance,
  recovery: mdiSproutOutline,
  transportation: mdiBus,
  financial: mdiWalletOutline,
};

const ICON_VIEW_BOX_SIZE = 24;
const RING_WIDTH = 2;

/** A marker's image id is this object as JSON, so a change of colors yields a new image. */
export interface MarkerImage {
  radius: number;
  color: string;
  contentColor: string;
  category?: Category;
}

export function drawMarkerImage({ radius, color, contentColor, category }: MarkerImage): ImageData {
  const size = 2 * (radius + RING_WIDTH) * MARKER_PIXEL_RATIO;
  const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The 2d canvas context is unavailable');

  context.translate(size / 2, size / 2);
  context.scale(MARKER_PIXEL_RATIO, MARKER_PIXEL_RATIO);
  context.arc(0, 0, radius, 0, 2 * Math.PI);
  Object.assign(context, { fillStyle: color, strokeStyle: contentColor, lineWidth: RING_WIDTH });
  context.fill();
  context.stroke();

  if (category) {
    const iconScale = (1.2 * radius) / ICON_VIEW_BOX_SIZE;
    context.scale(iconScale, iconScale);
    context.translate(-ICON_VIEW_BOX_SIZE / 2, -ICON_VIEW_BOX_SIZE / 2);
    context.fillStyle = contentColor;
    context.fill(new Path2D(CATEGORY_ICON_PATHS[category]));
  }
  return context.getImageData(0, 0, size, size);
}
