export const m160SearchCost = `
-- As an inlined SQL function this looked free, so the planner preferred to evaluate it on every row
-- in name order over using the search index. The results, and so the indexes, are the same.
CREATE OR REPLACE FUNCTION search_vector(search_text text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 200 AS $body$
BEGIN
  RETURN array_to_tsvector(string_to_array(search_text, ' '));
END $body$;
`;
