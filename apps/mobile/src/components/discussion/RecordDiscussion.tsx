import { useLiveRecord } from "../../hooks/discussion/useLiveRecord";
import { CommentSection } from "./CommentSection";
import { SuggestionSection, type DiscussedRecord } from "./SuggestionSection";

type RecordDiscussionProps = { record: DiscussedRecord };

export function RecordDiscussion({ record }: RecordDiscussionProps) {
  useLiveRecord(record.id);
  return (
    <>
      <SuggestionSection record={record} />
      <CommentSection recordId={record.id} />
    </>
  );
}
