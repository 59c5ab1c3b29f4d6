/** Applied in order, each once. Add to the end, and never change one that has shipped. */
export const MIGRATIONS = [
  `
  CREATE TABLE handouts (
    id text PRIMARY KEY,
    -- Null once revoked. The row stays, so that the id can't be uploaded to afterwards.
    body bytea,
    expires_at timestamptz NOT NULL
  );
  -- Ciphertext does not compress, so PostgreSQL need not try.
  ALTER TABLE handouts ALTER body SET STORAGE EXTERNAL;
  CREATE INDEX handouts_by_expiry ON handouts (expires_at);

  -- The bytes stored, in several rows so that uploads do not queue for the lock on one.
  CREATE TABLE handout_bytes (part int PRIMARY KEY, bytes bigint NOT NULL);
  INSERT INTO handout_bytes SELECT generate_series(0, 63), 0;

  CREATE FUNCTION count_handout_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE handout_bytes
    SET bytes = bytes + coalesce(length(NEW.body), 0) - coalesce(length(OLD.body), 0)
    WHERE part = hashtext(coalesce(NEW.id, OLD.id)) & 63;
    RETURN NULL;
  END $$;

  CREATE TRIGGER count_bytes AFTER INSERT OR UPDATE OR DELETE ON handouts
  FOR EACH ROW EXECUTE FUNCTION count_handout_bytes();
  `,
];
