// Independent of the geometry in src/, so that a fault there cannot hide itself.

function getCrossProduct(origin, first, second) {
  return (
    (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x)
  );
}

function listEdges(polygon) {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);
}

function areEdgesCrossing([a, b], [c, d]) {
  return (
    getCrossProduct(a, b, c) * getCrossProduct(a, b, d) < -1e-9 &&
    getCrossProduct(c, d, a) * getCrossProduct(c, d, b) < -1e-9
  );
}

export function isSimplePolygon(polygon) {
  const edges = listEdges(polygon);
  const hasCrossing = edges.some((edge) => edges.some((other) => areEdgesCrossing(edge, other)));
  const distinctVertexCount = new Set(polygon.map(({ x, y }) => `${x},${y}`)).size;
  return polygon.length >= 3 && !hasCrossing && distinctVertexCount === polygon.length;
}

/** Two convex polygons are apart if one lies wholly beyond an edge of the other. */
export function areConvexPolygonsDisjoint(first, second) {
  const isSeparatedByEdge = (polygon, other) =>
    listEdges(polygon).some(([start, end]) =>
      other.every((point) => getCrossProduct(start, end, point) <= 0),
    );
  return isSeparatedByEdge(first, second) || isSeparatedByEdge(second, first);
}

/** The corners of a rotated rectangle, in the winding order that `areConvexPolygonsDisjoint` needs. */
export function getCorners({ center, width, height, angleDeg = 0 }) {
  const angle = (angleDeg * Math.PI) / 180;
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]) => {
    const x = (signX * width) / 2;
    const y = (signY * height) / 2;
    return {
      x: center.x + x * Math.cos(angle) - y * Math.sin(angle),
      y: center.y + x * Math.sin(angle) + y * Math.cos(angle),
    };
  });
}

export function isPolylineCrossing(polyline, polygon) {
  const segments = listEdges(polyline).slice(0, -1);
  return segments.some((segment) =>
    listEdges(polygon).some((edge) => areEdgesCrossing(segment, edge)),
  );
}
