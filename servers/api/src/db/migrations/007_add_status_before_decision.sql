-- The status that Undo restores. It is null until a moderator's next Hide or Dismiss.
alter table content_items add column status_before_decision text;
