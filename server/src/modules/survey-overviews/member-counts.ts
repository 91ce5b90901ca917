import { sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";

/**
 * For each of `surveyIds`, the number of distinct active users in `surveyGrants`. That view would yield a row
 * for each survey and user. Here users who are in the same groups form one cohort, which is counted once.
 */
export async function selectMemberCounts(
  database: Database,
  orgId: string,
  surveyIds: string[],
): Promise<Map<string, number>> {
  const { rows } = await database.execute<{ id: string; memberCount: number }>(sql`
    with cohorts as materialized (
      select group_ids, count(*) as user_count
      from (
        select array_agg(group_id order by group_id) as group_ids
        from users left join group_members on user_id = users.id
        where org_id = ${orgId} and is_active group by users.id
      ) as memberships
      group by group_ids
    ), audiences as materialized (
      select id, is_organization_wide,
        array(select group_id from survey_group_shares where survey_id = surveys.id) as group_ids
      from surveys where id = any(${sql.param(surveyIds)}::uuid[])
    )
    select id, (
      (select coalesce(sum(user_count), 0) from cohorts
        where is_organization_wide or cohorts.group_ids && audiences.group_ids)
      + (select count(*) from survey_user_shares join users on users.id = user_id
        where survey_id = audiences.id and is_active and not is_organization_wide and not exists (
          select from group_members where user_id = users.id and group_id = any(audiences.group_ids)))
    )::integer as "memberCount"
    from audiences`);
  return new Map(rows.map(({ id, memberCount }) => [id, memberCount]));
}
