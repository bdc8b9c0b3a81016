-- +goose Up

-- What GET /geocode can find. A location with several names has one row for each.
CREATE TABLE locations (
    lat         float8 NOT NULL,
    lng         float8 NOT NULL,
    importance  float8 NOT NULL,
    place_count integer NOT NULL,
    cell_id     integer NOT NULL,
    -- NULL for a city, which is merged from the city_fragments of several tiles.
    tile_id     integer,
    is_major    boolean NOT NULL,
    name_key    text COLLATE "C" NOT NULL,
    -- The names and codes of the enclosing areas: ",portland,maine,me,unitedstates,us,usa,".
    area_keys   text COLLATE "C" NOT NULL,
    kind        text NOT NULL,
    name        text NOT NULL,
    area_name   text NOT NULL
)
-- Starting a parallel worker takes longer than a lookup.
WITH (parallel_workers = 0);

CREATE INDEX locations_name_index ON locations (name_key, importance DESC);
CREATE INDEX locations_major_name_index ON locations (name_key) WHERE is_major;
CREATE INDEX locations_cell_name_index ON locations (cell_id, name_key);
CREATE INDEX locations_tile_index ON locations (tile_id);
CREATE INDEX locations_coverage_index ON locations USING gist (point(lng, lat))
    WHERE kind = 'city' AND place_count > 0;
CREATE INDEX locations_city_size_index ON locations (place_count)
    WHERE kind = 'city' AND place_count > 0;

-- The part of a city that lies in one tile.
CREATE TABLE city_fragments (
    tile_id     integer NOT NULL,
    kind        text NOT NULL,
    name        text NOT NULL,
    name_key    text COLLATE "C" NOT NULL,
    state       text NOT NULL,
    country     text NOT NULL,
    lat         float8 NOT NULL,
    lng         float8 NOT NULL,
    is_mapped   boolean NOT NULL,
    place_count integer NOT NULL,
    population  bigint NOT NULL
);

CREATE INDEX city_fragments_tile_index ON city_fragments (tile_id);
CREATE INDEX city_fragments_name_index ON city_fragments (name_key);

-- +goose Down
DROP TABLE city_fragments, locations;
