-- Up Migration

-- A payload is limited to 8,000 bytes. 1,000 characters take at most 6,000 as JSON.
CREATE FUNCTION notify_message_created() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('message_created', json_build_object(
    'id', NEW.id, 'roomId', NEW.room_id, 'crewId', NEW.crew_id, 'text', NEW.text,
    'createdAt', format_instant(NEW.created_at)
  )::text);
  RETURN NULL;
END
$$;

CREATE FUNCTION notify_message_hidden() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('message_hidden', json_build_object('id', OLD.id, 'roomId', OLD.room_id)::text);
  RETURN NULL;
END
$$;

CREATE TRIGGER message_created AFTER INSERT ON messages
  FOR EACH ROW WHEN (NEW.state = 'visible') EXECUTE FUNCTION notify_message_created();

CREATE TRIGGER message_hidden AFTER UPDATE OF state ON messages
  FOR EACH ROW WHEN (OLD.state = 'visible' AND NEW.state = 'hidden') EXECUTE FUNCTION notify_message_hidden();

CREATE TRIGGER message_deleted AFTER DELETE ON messages
  FOR EACH ROW WHEN (OLD.state = 'visible') EXECUTE FUNCTION notify_message_hidden();
