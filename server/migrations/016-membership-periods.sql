DROP INDEX membership_periods_by_enterprise;
CREATE INDEX membership_periods_by_member ON membership_periods (enterprise_id, user_id, joined_at);
