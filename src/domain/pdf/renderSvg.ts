import {
  LABEL_BASELINE_OFFSET,
  LABEL_CORNER_RADIUS,
  LABEL_FONT_SIZE,
  type Drawing,
  type Label,
  type Shape,
} from '../drawing/drawing';
import { getLabelColors, getPathAttributes } from '../drawing/paints';
import { html, type Markup } from './markup';
import { PRINT_COLORS } from './printStyles';

export function renderSvg({ width, height, shapes, labels }: Drawing): Markup {
  return html`<svg viewBox="0 0 ${width} ${height}" font-size="${LABEL_FONT_SIZE}" text-anchor="middle" stroke-linejoin="round" stroke-linecap="round">
    ${shapes.map(renderShape)}${labels.map(renderLabel)}
  </svg>`;
}

function renderShape(shape: Shape): Markup {
  const { d, fill, stroke, strokeWidth, strokeDasharray } = getPathAttributes(shape, PRINT_COLORS);
  return html`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray ?? 'none'}" />`;
}

function renderLabel({ text, center, angleDeg, width, height, tone }: Label): Markup {
  const colors = getLabelColors(tone, PRINT_COLORS);
  // The heavy outline marks a failing dimension on a black-and-white print.
  const box =
    colors.box &&
    html`<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${LABEL_CORNER_RADIUS}" fill="${colors.box.fill}" stroke="${colors.box.stroke}" stroke-width="${tone === 'fail' ? 2 : 1}" />`;
  return html`<g transform="translate(${center.x} ${center.y}) rotate(${angleDeg})">
    ${box}<text y="${LABEL_BASELINE_OFFSET}" fill="${colors.text}">${text}</text>
  </g>`;
}
