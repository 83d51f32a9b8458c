import { execFileSync } from 'node:child_process';

const ONE_WAY = { '1': 'yes', '-1': '-1' };
const HIGHWAY = { 1: 'primary', 2: 'secondary' };

/** Writes GeoJSON street centre lines as an `.osm.pbf`. Lines that share a point are joined. */
export function writeRoadsAsOsm({ features }, file) {
  const nodeIds = new Map();
  function nodeAt([lng, lat]) {
    const position = `lat="${lat}" lon="${lng}"`;
    if (!nodeIds.has(position)) nodeIds.set(position, nodeIds.size + 1);
    return `<nd ref="${nodeIds.get(position)}"/>`;
  }

  const ways = features.flatMap(({ geometry: { type, coordinates }, properties }) =>
    (type === 'MultiLineString' ? coordinates : [coordinates]).map(
      (line) => `${line.map(nodeAt).join('')}
        <tag k="highway" v="${HIGHWAY[properties.MajorRoad] ?? 'residential'}"/>
        <tag k="oneway" v="${ONE_WAY[properties.Direction] ?? 'no'}"/>`,
    ),
  );
  const input = `<osm version="0.6">
    ${[...nodeIds].map(([position, id]) => `<node id="${id}" ${position}/>`).join('\n')}
    ${ways.map((way, index) => `<way id="${index + 1}">${way}</way>`).join('\n')}
  </osm>`;
  execFileSync('osmium', ['cat', '--input-format=osm', '--overwrite', '--output', file], { input });
}
