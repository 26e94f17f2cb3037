const en = {
  suggestions: "Name suggestions",
  noSuggestions: "No suggestions yet.",
  suggest: "Suggest name",
  reason: "Reason",
  reasonHint: "What tells it apart?",
  sendSuggestion: "Send suggestion",
  sendComment: "Send comment",
  agree: "Agree",
  agreed: "Your choice",
  accept: "Accept",
  accepted: "Accepted by the observer",
  agreements_one: "{{count, number}} agreement",
  agreements_other: "{{count, number}} agreements",
  howToConfirm:
    "A name is confirmed when {{agreements}} others agree, or the observer accepts it.",
  comments: "Comments",
  noComments: "No comments yet.",
  moreComments: "Show more comments",
  writeComment: "Write a comment",
  signInToComment: "Sign in to comment",
  deleteComment: "Delete comment",
};

const ko: typeof en = {
  suggestions: "이름 제안",
  noSuggestions: "아직 제안이 없습니다.",
  suggest: "이름 제안하기",
  reason: "이유",
  reasonHint: "어떤 특징으로 알아보셨나요?",
  sendSuggestion: "제안 보내기",
  sendComment: "댓글 보내기",
  agree: "동의",
  agreed: "내가 고른 이름",
  accept: "채택",
  accepted: "관찰자가 채택함",
  agreements_one: "동의 {{count, number}}명",
  agreements_other: "동의 {{count, number}}명",
  howToConfirm:
    "{{agreements}}명이 동의하거나 관찰자가 채택하면 이름이 확정됩니다.",
  comments: "댓글",
  noComments: "아직 댓글이 없습니다.",
  moreComments: "댓글 더 보기",
  writeComment: "댓글 쓰기",
  signInToComment: "로그인하고 댓글 쓰기",
  deleteComment: "댓글 삭제",
};

export const discussion = { en, ko };
