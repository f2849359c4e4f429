#!/usr/bin/env bash
# Rebuilds the map tiles and the county outlines. Requires micromamba and npm; see docs/map.md.
set -euo pipefail

script_directory=$(cd "$(dirname "$0")" && pwd)
tiles_path=$script_directory/../../mobile/map/northCarolina.pmtiles
outlines_path=$script_directory/../../mobile/src/domain/countyOutlines.json
work_directory=$(mktemp -d)
trap 'rm -rf "$work_directory"' EXIT
cd "$work_directory"

micromamba create --yes --quiet --prefix ./env --override-channels --channel conda-forge \
  basemap-data=2.0.0 cartopy_offlinedata=0.25.0 libgdal-core=3.13
npm ci --silent --prefix "$script_directory"
export PATH=$PWD/env/bin:$PATH PROJ_DATA=$PWD/env/share/proj GDAL_DATA=$PWD/env/share/gdal

counties_path=$(find env -name UScounties.shp -print -quit)
natural_earth=env/share/cartopy/shapefiles/natural_earth
# West, south, east, north. MAX_BOUNDS in mobile/map/camera.ts must lie inside it, because the
# clipped edge of the land looks like a coast.
extent=(-85.5 31.5 -74.0 38.7)

# add_layer DATABASE LAYER SOURCE SQL [OGR2OGR_OPTION...]
add_layer() {
  ogr2ogr -append "$1" "$3" -nln "$2" -a_srs EPSG:4326 -dialect sqlite -sql "$4" "${@:5}"
}
add_tile_layer() { add_layer layers.gpkg "$@"; }
clip_options=(-spat "${extent[@]}" -clipdst "${extent[@]}" -nlt PROMOTE_TO_MULTI)

SHAPE_ENCODING=ISO-8859-1 add_layer sources.gpkg counties "$counties_path" \
  "SELECT ST_MakeValid(geometry) AS geom, NAME AS name, STATE AS state FROM UScounties" \
  "${clip_options[@]}"
add_layer sources.gpkg states sources.gpkg \
  "SELECT ST_Union(geom) AS geom, state FROM counties GROUP BY state" -nlt PROMOTE_TO_MULTI
node "$script_directory/printTowns.js" >towns.geojson

# The other states' counties are kept within 0.15 degrees of the border, so that the lookup can
# tell "in Virginia" from "on the water".
ogr2ogr outlines.geojson sources.gpkg -explodecollections -dialect sqlite -sql "
  WITH border AS MATERIALIZED (
    SELECT ST_Buffer(ST_Simplify(geom, 0.01), 0.15, 2) AS area FROM states WHERE state = 'NC')
  SELECT geom, name FROM counties WHERE state = 'NC'
  UNION ALL
  SELECT ST_Intersection(geom, area), NULL FROM counties, border
  WHERE state != 'NC' AND ST_Intersects(geom, area)"
node "$script_directory/printOutlines.js" outlines.geojson >"$outlines_path"

add_tile_layer states sources.gpkg "SELECT geom, state FROM states"
add_tile_layer counties sources.gpkg "SELECT geom, name FROM counties WHERE state = 'NC'"
add_tile_layer county_labels sources.gpkg \
  "SELECT ST_PointOnSurface(geom) AS geom, name FROM counties WHERE state = 'NC'"
add_tile_layer urban_areas "$natural_earth/cultural/ne_10m_urban_areas.shp" \
  "SELECT geometry FROM ne_10m_urban_areas" "${clip_options[@]}"
add_tile_layer lakes "$natural_earth/physical/ne_10m_lakes.shp" \
  "SELECT geometry FROM ne_10m_lakes" "${clip_options[@]}"
add_tile_layer roads "$natural_earth/cultural/ne_10m_roads_north_america.shp" "
  SELECT ST_LineMerge(ST_Collect(geometry)) AS geometry, class,
    CASE WHEN number GLOB '[1-9]*' AND number NOT GLOB '*[^0-9]*' AND state = 'North Carolina'
      THEN CASE class WHEN 'Interstate' THEN 'I-' WHEN 'Federal' THEN 'US ' END || number
    END AS label
  FROM ne_10m_roads_north_america
  WHERE type != 'Ferry' AND (state = 'North Carolina' OR class = 'Interstate')
  GROUP BY class, label" "${clip_options[@]}"
add_tile_layer towns towns.geojson "SELECT * FROM towns"

rm -f "$tiles_path"
ogr2ogr -f PMTiles "$tiles_path" layers.gpkg -dsco MINZOOM=4 -dsco MAXZOOM=9 -dsco EXTENT=8192 \
  -dsco SIMPLIFICATION=4 -dsco SIMPLIFICATION_MAX_ZOOM=1
wc -c "$tiles_path" "$outlines_path"
