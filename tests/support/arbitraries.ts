import * as fc from 'fast-check';

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  return [path, ...Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))];
}

/** Generates copies of `document` with one value, at any depth, replaced or removed. */
export function mutateArbitrarily(document) {
  const replacement = fc.oneof(fc.jsonValue(), fc.integer(), fc.constant(undefined));
  return fc
    .tuple(fc.constantFrom(...listPaths(document).slice(1)), replacement)
    .map(([path, value]) => {
      const copy = JSON.parse(JSON.stringify(document));
      const parent = path.slice(0, -1).reduce((node, key) => node[key], copy);
      parent[path[path.length - 1]] = value;
      return JSON.parse(JSON.stringify(copy));
    });
}
