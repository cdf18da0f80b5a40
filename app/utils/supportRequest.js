import * as v from "valibot";

export const SUPPORT_TOPICS = ["problem", "question", "idea"];
export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 5000;

// Each issue's message is an error code, which the form translates.
const topicSchema = v.picklist(SUPPORT_TOPICS, "topicMissing");
const supportRequestSchema = v.object({
  topic: topicSchema,
  message: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty("messageMissing"),
    v.minLength(MIN_MESSAGE_LENGTH, "messageTooShort"),
    v.maxLength(MAX_MESSAGE_LENGTH, "messageTooLong"),
  ),
});

/** A draft is a request that may be incomplete. */
export const supportDraftSchema = v.object({ topic: v.nullable(topicSchema), message: v.string() });

/** Returns the first error code of each invalid field of `draft`, keyed by field name. */
export function validateSupportRequest(draft) {
  const { issues = [] } = v.safeParse(supportRequestSchema, draft, { abortPipeEarly: true });
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}
