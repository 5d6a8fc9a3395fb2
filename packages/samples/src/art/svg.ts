import { times } from '../random';

export type Point = [x: number, y: number];
/** SVG elements, painted in order however they are nested. */
export type Drawing = string | Drawing[];
export type Attributes = Record<string, string | number>;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const short = (value: string | number): string =>
  typeof value === 'number' ? String(Math.round(value * 100) / 100) : value;

export function markup(drawing: Drawing): string {
  return typeof drawing === 'string' ? drawing : drawing.map(markup).join('');
}

export function tag(name: string, attributes: Attributes, ...children: Drawing[]): string {
  const written = Object.entries(attributes).map(([key, value]) => ` ${key}="${short(value)}"`);
  return `<${name}${written.join('')}>${markup(children)}</${name}>`;
}

export function svgDocument(width: number, height: number, ...children: Drawing[]): Buffer {
  return Buffer.from(
    tag('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, ...children),
  );
}

export function moved(transform: string, ...children: Drawing[]): string {
  return tag('g', { transform }, ...children);
}

/** On a single shape this looks like `opacity`, without the extra layer that makes that slow. */
export function translucent(opacity: number): Attributes {
  return { 'fill-opacity': opacity, 'stroke-opacity': opacity };
}

export function shape(d: string, fill: string, more: Attributes = {}): string {
  return tag('path', { d, fill, ...more });
}

export function line(d: string, stroke: string, width: number, more: Attributes = {}): string {
  return shape(d, 'none', { stroke, 'stroke-width': width, 'stroke-linecap': 'round', ...more });
}

export function through(points: Point[]): string {
  return `M${points.map((point) => point.map(short).join(' ')).join('L')}`;
}

export function disc(
  cx: number,
  cy: number,
  r: number,
  fill: string,
  more: Attributes = {},
): string {
  return tag('circle', { cx, cy, r, fill, ...more });
}

export function ring(
  cx: number,
  cy: number,
  r: number,
  stroke: string,
  width: number,
  more: Attributes = {},
): string {
  return disc(cx, cy, r, 'none', { stroke, 'stroke-width': width, ...more });
}

export function panel(box: Box, rx: number, fill: string, more: Attributes = {}): string {
  return tag('rect', { ...box, rx, fill, ...more });
}

export function inset({ x, y, width, height }: Box, by: number): Box {
  return { x: x + by, y: y + by, width: width - 2 * by, height: height - 2 * by };
}

/** A star around the origin; equal radii give a regular polygon. */
export function star(points: number, outer: number, inner: number): string {
  const corners = times(points * 2, (index): Point => {
    const angle = (index * Math.PI) / points;
    const radius = index % 2 ? inner * Math.cos(Math.PI / points) : outer;
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });
  return `${through(corners)}Z`;
}

/** A pointed leaf from the origin straight up: a petal, a feather or a fin. */
export function leaf(length: number, width: number): string {
  return `M0 0Q${width} ${-length * 0.55} 0 ${-length}Q${-width} ${-length * 0.55} 0 0`;
}

export function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const [a = 0, b = 0] = [from, to].map((hex) => parseInt(hex.slice(at, at + 2), 16));
    return Math.round(a + (b - a) * share);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export type Stop = [offset: number, colour: string, opacity?: number];

/** Defines a gradient in place and hands `paint` the fill that refers to it. */
export function gradient(
  direction: 'down' | 'across' | 'radial',
  stops: Stop[],
  paint: (fill: string) => string,
): string {
  const id = `${direction}${stops.flat().join('').replace(/\W/g, '')}`;
  const marks = stops.map(([offset, colour, opacity = 1]) =>
    tag('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity }),
  );
  const definition =
    direction === 'radial'
      ? tag('radialGradient', { id }, marks)
      : tag('linearGradient', { id, x2: direction === 'down' ? 0 : 1, y2: 1 }, marks);
  return definition + paint(`url(#${id})`);
}

export function faded(d: string, top: string, bottom: string, more: Attributes = {}): string {
  return gradient(
    'down',
    [
      [0, top],
      [1, bottom],
    ],
    (fill) => shape(d, fill, more),
  );
}

export function glow(
  x: number,
  y: number,
  radius: number,
  colour: string,
  strength: number,
): string {
  const stops: Stop[] = [
    [0, colour, strength],
    [0.45, colour, strength * 0.35],
    [1, colour, 0],
  ];
  return gradient('radial', stops, (fill) => disc(x, y, radius, fill));
}

export function clipped(id: string, outline: string, ...children: Drawing[]): string {
  return tag('clipPath', { id }, outline) + tag('g', { 'clip-path': `url(#${id})` }, ...children);
}
