-- +goose Up

-- The columns that a search filters and sorts on come first, because PostgreSQL decodes a row from
-- left to right. places.BuildRow derives the indexed columns.
CREATE TABLE places (
    lat               float8 NOT NULL,
    lng               float8 NOT NULL,
    spatial_key       bigint NOT NULL,
    rating            float8,
    price_level       smallint,
    -- Bit 0 is set when an opening interval starts on Monday, and bit 6 for Sunday.
    open_weekdays     smallint NOT NULL,
    is_drinks_only    boolean NOT NULL,
    time_zone         text NOT NULL,
    -- Ranges of local minutes since Monday 00:00. Both are NULL when the hours are unknown.
    open_minutes      int4multirange,
    open_late_minutes int4multirange,
    amenities         text[] NOT NULL,
    absent_amenities  text[] NOT NULL,
    search_terms      text[] COLLATE "C" NOT NULL,
    name_terms        text[] COLLATE "C" NOT NULL,
    cell_ids          integer[] NOT NULL,
    id                text COLLATE "C" PRIMARY KEY,
    name              text NOT NULL,
    address           text NOT NULL,
    review_count      integer,
    types             text[] NOT NULL,
    dietary           text[] NOT NULL,
    -- The start and end minute of each opening interval, as big-endian 16-bit integers. The driver
    -- would receive an array as text, which is slow to format and to parse.
    schedule          bytea NOT NULL,
    phone             text,
    website           text,
    attribution       text NOT NULL
)
-- Starting a parallel worker takes longer than a search.
WITH (parallel_workers = 0);

CREATE INDEX places_search_index ON places USING gin (cell_ids, search_terms, name_terms);
CREATE INDEX places_spatial_key_index ON places (spatial_key);

-- +goose Down
DROP TABLE places;
