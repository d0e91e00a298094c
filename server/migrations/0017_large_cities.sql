-- A short prefix matches thousands of villages, and the larger cities alone fill its results.
CREATE INDEX cities_large_search_name ON cities (search_name) WHERE population >= 20000;
