import { withTransaction } from "../../db/withTransaction.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../plugins/errors.ts";
import { countUnreviewedReports, hidePost, insertReport, lockPost } from "./queries.ts";
import type { ReportRequest } from "./schemas.ts";

const AUTO_HIDE_REPORT_COUNT = 3;

/** Records the account's report, and hides the post at its third unreviewed report. */
export async function reportPost(
  { pool, clock }: Dependencies,
  accountId: string,
  report: ReportRequest,
): Promise<void> {
  await withTransaction(pool, async (client) => {
    // The lock makes concurrent reports count each other.
    const post = await lockPost(client, report);
    if (!post) throw new ApiError("not_found", `No ${report.targetType} has this targetId`, "targetId");
    if (post.authorAccountId === accountId) {
      throw new ApiError("invalid_request", "targetId: An account cannot report its own post", "targetId");
    }

    await insertReport(client, accountId, report, clock.now());
    if ((await countUnreviewedReports(client, report)) >= AUTO_HIDE_REPORT_COUNT) await hidePost(client, report);
  });
}
