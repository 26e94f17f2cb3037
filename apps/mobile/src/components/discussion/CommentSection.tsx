import type { Comment } from "@deulpan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount, useAppNavigation, useSignedInAction } from "../../hooks";
import {
  commentsIn,
  deleteComment,
  useCommentsInfiniteQuery,
} from "../../store/discussionEndpoints";
import { Button, IconButton, Text } from "../base";
import { ConfirmSheet } from "../feedback";
import { Column, Section } from "../layout";
import { Byline } from "./Byline";
import { CommentBox } from "./CommentBox";
import { ListState } from "./ListState";

type CommentSectionProps = { recordId: string };

export function CommentSection({ recordId }: CommentSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signedIn = useSignedInAction();
  const account = useAccount();
  const [deleting, setDeleting] = useState<Comment | null>(null);
  const {
    currentData,
    error,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useCommentsInfiniteQuery(recordId);
  const comments = currentData && commentsIn(currentData.pages);

  return (
    <Section title={t("discussion.comments")}>
      <Column gap="md">
        {comments?.map((comment) => (
          <Byline
            key={comment.id}
            author={comment.author}
            createdAt={comment.createdAt}
            action={
              comment.authorId === account?.id && (
                <IconButton
                  icon="trash-outline"
                  color="label"
                  label={t("discussion.deleteComment")}
                  onPress={signedIn(() => setDeleting(comment))}
                />
              )
            }
          >
            <Text selectable>{comment.text}</Text>
          </Byline>
        ))}
        {hasNextPage && (
          <Button
            kind="plain"
            label={t("discussion.moreComments")}
            busy={isFetchingNextPage}
            onPress={fetchNextPage}
          />
        )}
        <ListState
          length={comments?.length}
          error={error}
          emptyText={t("discussion.noComments")}
          onRetry={refetch}
        />
        {account ? (
          <CommentBox recordId={recordId} />
        ) : (
          <Button
            kind="outlined"
            label={t("discussion.signInToComment")}
            onPress={() => navigation.navigate("SignIn")}
          />
        )}
      </Column>
      {deleting && (
        <ConfirmSheet
          title={t("discussion.deleteComment")}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteComment(deleting)}
          onClose={() => setDeleting(null)}
        />
      )}
    </Section>
  );
}
